#!/usr/bin/env node
import { launch } from './launch.mjs';

launch('tools/marine/main.ts');
