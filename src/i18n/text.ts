import { I18n } from 'i18n-js';

import { en } from './en';

type Plural = { one: string; other: string };
type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<typeof en>;

const i18n = new I18n({ en });

/** `%{name}` in a text takes a value, and `count` chooses between `one` and `other`. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
