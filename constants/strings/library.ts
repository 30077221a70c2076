import { formatCount } from '@/constants/strings/common';

export const LIBRARY_STRINGS = {
  completed: 'படித்து முடித்தது',
  formatCompletedCount: (completedCount: number, articleCount: number): string =>
    `முடித்தவை ${completedCount} / ${articleCount}`,
  formatArticleCount: (count: number): string => formatCount(count, 'கட்டுரை', 'கட்டுரைகள்'),
};
