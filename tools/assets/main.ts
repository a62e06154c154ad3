import { generateAssets } from './generate';

void generateAssets();
