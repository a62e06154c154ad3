import { launch } from './launch.mjs';

const [entry] = process.argv.splice(2, 1);
launch(entry);
