import { z } from 'zod';

import { listContentFiles, readContentFile } from '@/scripts/content/contentFiles';
import {
  articleSchema,
  badgeSchema,
  bundledQuoteSchema,
  categorySchema,
  milestoneSchema,
  quizQuestionSchema,
  subjectSchema,
} from '@/types/content';

type FileCase = [relativePath: string, schema: z.ZodType];

function listFileCases(directory: string, schema: z.ZodType): FileCase[] {
  return listContentFiles(directory).map((relativePath) => [relativePath, schema]);
}

describe.each<FileCase>([
  ['subject.json', subjectSchema],
  ['categories.json', z.array(categorySchema)],
  ['badges.json', z.array(badgeSchema)],
  ['milestones.json', z.array(milestoneSchema)],
  ['quotes.json', z.array(bundledQuoteSchema)],
  ...listFileCases('articles', articleSchema),
  ...listFileCases('questions', z.array(quizQuestionSchema)),
])('%s', (relativePath, schema) => {
  test('matches its schema', () => {
    expect(() => readContentFile(relativePath, schema)).not.toThrow();
  });

  test('is in NFC', () => {
    const lines = JSON.stringify(readContentFile(relativePath, z.unknown()), null, 2).split('\n');

    expect(lines.filter((line) => line !== line.normalize('NFC'))).toEqual([]);
  });
});
