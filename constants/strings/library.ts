import { formatCount } from '@/constants/strings/common';

export const LIBRARY_STRINGS = {
  completed: 'படித்து முடித்தது',
  search: 'கட்டுரைகளில் தேடுக',
  approximateResult: 'நெருங்கிய பொருத்தம்',
  approximateSummary: 'சரியான பொருத்தம் கிடைக்கவில்லை',
  noResultsTitle: 'எதுவும் கிடைக்கவில்லை',
  noResultsMessage: 'வேறு சொல்லைத் தேடிப் பாருங்கள்.',
  latinLettersHint: 'ஆங்கில எழுத்துகளிலும் தேடலாம்.',
  formatCompletedCount: (completedCount: number, articleCount: number): string =>
    `முடித்தவை ${completedCount} / ${articleCount}`,
  formatArticleCount: (count: number): string => formatCount(count, 'கட்டுரை', 'கட்டுரைகள்'),
  formatResultCount: (count: number): string =>
    `${formatCount(count, 'கட்டுரையில்', 'கட்டுரைகளில்')} உள்ளது`,
};
