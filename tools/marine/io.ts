import { readFile, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { z } from 'zod';

import { InputError, messageOf } from '../../src/lib/basics/inputError';

export const positionLineSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

export function printJson(value: unknown): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

export async function readInputFile(path: string): Promise<Uint8Array> {
  return readFile(path).catch((error: unknown) => {
    throw new InputError(`cannot read ${path}: ${messageOf(error)}`);
  });
}

export async function writeOutputFile(path: string, bytes: Uint8Array): Promise<void> {
  await writeFile(path, bytes).catch((error: unknown) => {
    throw new InputError(`cannot write ${path}: ${messageOf(error)}`);
  });
}

/** The JSON lines of standard input. A bad one stops the command with its line number. */
export async function* readJsonLines<Line>(schema: z.ZodType<Line>): AsyncGenerator<Line> {
  let lineNumber = 0;
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (text.trim() === '') continue;
    let line: Line;
    try {
      line = schema.parse(JSON.parse(text.trim()));
    } catch (error) {
      const cause =
        error instanceof z.ZodError
          ? error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ')
          : messageOf(error);
      throw new InputError(`input line ${lineNumber}: ${cause}`);
    }
    yield line;
  }
}
