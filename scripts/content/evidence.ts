import { z } from 'zod';

import { readContentFile } from '@/scripts/content/contentFiles';

const factSchema = z.object({
  id: z.string(),
  year: z.int().nullable(),
  month: z.int().nullable(),
  day: z.int().nullable(),
  statement: z.string(),
  status: z.enum(['corroborated', 'single-source', 'disputed', 'anecdote']),
  sourceIds: z.array(z.string()).min(1),
  note: z.string().default(''),
});
export type Fact = z.infer<typeof factSchema>;

const sourceSchema = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.string(),
  sourceGroup: z.string(),
});
export type Source = z.infer<typeof sourceSchema>;

const sayingSchema = z.object({
  id: z.string(),
  speaker: z.string(),
  paraphrase: z.string(),
  context: z.string(),
  status: z.enum(['documented', 'attributed']),
  sourceIds: z.array(z.string()).min(1),
});

const glossaryEntrySchema = z.object({ tamil: z.string(), variants: z.array(z.string()) });

export const facts = readContentFile('evidence/facts.json', z.array(factSchema));
export const sources = readContentFile('evidence/sources.json', z.array(sourceSchema));
export const sayings = readContentFile('evidence/sayings.json', z.array(sayingSchema));
export const glossary = readContentFile('evidence/glossary.json', z.array(glossaryEntrySchema));

/** Returns the element of `items` that has `id`, and throws when there is none. */
export function getById<Item extends { id: string }>(items: Item[], id: string | null): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new Error(`No content record has the id ${id}.`);
  }
  return item;
}
