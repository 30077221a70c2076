import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import {
  listContentFiles,
  readContentFile,
  resolveContentPath,
} from '@/scripts/content/contentFiles';
import { getDerivedFields } from '@/scripts/content/derivedFields';
import { articleSchema } from '@/types/content';

/** An article whose derived fields may be missing or stale. */
const draftArticleSchema = articleSchema.extend({
  readMinutes: z.unknown().optional(),
  sourceTitles: z.unknown().optional(),
});

/** Rewrites readMinutes and sourceTitles in the article file at `relativePath`. */
async function syncArticle(relativePath: string): Promise<void> {
  const draft = readContentFile(relativePath, draftArticleSchema);
  const json = JSON.stringify({ ...draft, ...getDerivedFields(draft) }, null, 2);
  const filepath = resolveContentPath(relativePath);
  const prettierOptions = await resolveConfig(filepath);
  await writeFile(filepath, await format(json, { ...prettierOptions, filepath }));
}

async function syncContent(): Promise<void> {
  const relativePaths = listContentFiles('articles');
  for (const relativePath of relativePaths) {
    await syncArticle(relativePath);
  }
  console.log(`Synced readMinutes and sourceTitles in ${relativePaths.length} articles.`);
}

syncContent().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
