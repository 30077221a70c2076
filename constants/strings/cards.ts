import { formatCount } from '@/constants/strings/common';
import { type Box, BOXES, type Grade } from '@/types/studyCards';

const GRADE_NAMES: Record<Grade, string> = { again: 'மீண்டும்', hard: 'கடினம்', good: 'தெரியும்' };

export const CARD_STRINGS = {
  emptyTitle: 'இன்னும் அட்டைகள் இல்லை',
  emptyMessage: 'நீங்களே எழுதுங்கள், அல்லது கட்டுரையின் முடிவில் உள்ள கேள்விகளைச் சேருங்கள்.',
  dueToday: 'இன்றைய பயிற்சி',
  startReview: 'பயிற்சியைத் தொடங்கு',
  nothingDue: 'இன்றைக்கு எதுவும் மீதமில்லை',
  allCards: 'எல்லா அட்டைகளும்',
  search: 'அட்டைகளில் தேடுக',
  noResultsTitle: 'அட்டை எதுவும் கிடைக்கவில்லை',
  noResultsMessage: 'வேறு சொல்லைக் கொண்டு தேடிப் பாருங்கள்.',
  today: 'இன்று',
  tomorrow: 'நாளை',
  deleted: 'அட்டை நீக்கப்பட்டது',
  alreadyAdded: 'ஏற்கெனவே பயிற்சி அட்டைகளில் சேர்த்துவிட்டீர்கள்',
  formatAdded: (count: number): string =>
    formatCount(count, 'பயிற்சி அட்டை சேர்க்கப்பட்டது', 'பயிற்சி அட்டைகள் சேர்க்கப்பட்டன'),
  formatCardCount: (count: number): string => formatCount(count, 'அட்டை', 'அட்டைகள்'),
  formatNextReview: (dateLabel: string): string => `அடுத்த பயிற்சி: ${dateLabel}`,
  formatBox: (box: Box): string => `நிலை ${box} / ${BOXES.length}`,

  newCard: 'புதிய அட்டை',
  editCard: 'அட்டையைத் திருத்து',
  front: 'கேள்வி',
  frontPlaceholder: 'அட்டையின் முன்பக்கம்',
  back: 'விடை',
  backPlaceholder: 'அட்டையின் பின்பக்கம்',
  sourceArticle: 'தொடர்புடைய கட்டுரை',
  sourceArticleHint: 'விரும்பினால் தேர்ந்தெடுக்கலாம்',
  noSourceArticle: 'எதுவும் இல்லை',
  saved: 'அட்டை சேமிக்கப்பட்டது',

  showAnswer: 'விடையைக் காட்டு',
  flipHint: 'விடையை நினைத்துப் பார்த்த பின் தொடுங்கள்',
  spokenBlank: 'கோடிட்ட இடம்',
  gradeNames: GRADE_NAMES,
  undoGrade: 'முந்தைய மதிப்பீட்டைத் திரும்பப் பெறு',
  reviewFinished: 'பயிற்சி முடிந்தது!',
  missedCards: 'மீண்டும் பார்க்க',
  formatInterval: (dayCount: number): string => formatCount(dayCount, 'நாள்', 'நாள்கள்'),
  formatReviewedCount: (count: number): string =>
    `${formatCount(count, 'அட்டையைப்', 'அட்டைகளைப்')} பார்த்தீர்கள்`,
};
