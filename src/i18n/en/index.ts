import { chart } from './chart';
import { common } from './common';
import { editor } from './editor';
import { offline } from './offline';
import { routes } from './routes';
import { settings } from './settings';

export const en = { ...common, ...chart, ...routes, ...editor, ...offline, ...settings };
