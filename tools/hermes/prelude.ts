// The phone's Hermes is newer than the one on npm, and Expo adds to it. This closes the gap.
import 'fast-text-encoding';
import 'core-js/actual/array/at';
import 'core-js/actual/array/find-last';
import 'core-js/actual/array/find-last-index';
import 'core-js/actual/object/has-own';
import 'core-js/actual/promise/all-settled';
import 'core-js/actual/string/replace-all';

declare const print: (line: string) => void;

Object.assign(globalThis, {
  report: (value: unknown) => print(JSON.stringify(value)),
  bytesOf(latin1: string) {
    const bytes = new Uint8Array(latin1.length);
    for (let index = 0; index < bytes.length; index++) bytes[index] = latin1.charCodeAt(index);
    return bytes;
  },
});
