import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

export function resolveContentPath(relativePath: string): string {
  return path.join(CONTENT_DIRECTORY, relativePath);
}

/** Returns the sorted paths of the JSON files in `directory`. All are relative to content/. */
export function listContentFiles(directory: string): string[] {
  return readdirSync(resolveContentPath(directory))
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => `${directory}/${fileName}`);
}

/** Reads a JSON file under content/, and throws when it does not match `schema`. */
export function readContentFile<Value>(relativePath: string, schema: z.ZodType<Value>): Value {
  const json: unknown = JSON.parse(readFileSync(resolveContentPath(relativePath), 'utf8'));
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new Error(`content/${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
