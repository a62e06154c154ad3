import { chart } from './chart';
import { common } from './common';
import { editor } from './editor';
import { offline } from './offline';
import { navigation } from './navigation';
import { settings } from './settings';

export const en = { ...common, ...chart, ...navigation, ...editor, ...offline, ...settings };
