import categories from '@/content/categories.json';
import type { Category } from '@/types/content';

export const CATEGORIES: readonly Category[] = (categories as Category[]).sort(
  (first, second) => first.order - second.order,
);

export function getCategory(categoryId: string): Category {
  const category = CATEGORIES.find(({ id }) => id === categoryId);
  if (!category) throw new Error(`Unknown categoryId: ${categoryId}`);
  return category;
}
