import { z } from 'zod';

import { listContentFiles, readContentFile } from '@/scripts/content/contentFiles';
import {
  type Article,
  articleSchema,
  type Badge,
  badgeSchema,
  type BundledQuote,
  bundledQuoteSchema,
  type Category,
  categorySchema,
  type Milestone,
  milestoneSchema,
  type QuizQuestion,
  quizQuestionSchema,
} from '@/types/content';

/** Reads the directory itself, so a file that the app does not import yet is checked too. */
function readDirectory<Value>(directory: string, schema: z.ZodType<Value>): Value[] {
  return listContentFiles(directory).map((relativePath) => readContentFile(relativePath, schema));
}

export function readArticles(): Article[] {
  return readDirectory('articles', articleSchema);
}

export function readMilestones(): Milestone[] {
  return readContentFile('milestones.json', z.array(milestoneSchema));
}

export function readQuestions(): QuizQuestion[] {
  return readDirectory('questions', z.array(quizQuestionSchema)).flat();
}

export function readQuotes(): BundledQuote[] {
  return readContentFile('quotes.json', z.array(bundledQuoteSchema));
}

export function readCategories(): Category[] {
  return readContentFile('categories.json', z.array(categorySchema));
}

export function readBadges(): Badge[] {
  return readContentFile('badges.json', z.array(badgeSchema));
}

/** Returns the text of a record's options and of its fields that end in Ta, one string a line. */
export function getTamilText(record: object): string {
  return Object.entries(record)
    .filter(([key]) => key.endsWith('Ta') || key === 'options')
    .flatMap(([, value]) => value)
    .join('\n');
}

export function getCorrectAnswer(question: QuizQuestion): string {
  return question.options[question.correctIndex] ?? '';
}

export function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

export function findDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns the elements of `ids` that belong to none of `records`. */
export function findUnknownIds(
  ids: (string | null)[],
  records: { id: string }[],
): (string | null)[] {
  return ids.filter((id) => !records.some((record) => record.id === id));
}
