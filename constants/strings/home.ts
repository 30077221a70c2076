import { formatCount } from '@/constants/strings/common';

export const HOME_STRINGS = {
  startFirstArticle: 'முதல் கட்டுரையில் தொடங்குங்கள்',
  continueReading: 'தொடர்ந்து படிக்க',
  nextArticle: 'அடுத்துப் படிக்க',
  advertisement: 'விளம்பரம்',
  dailyQuiz: 'இன்றைய சவால்',
  noCards: 'இன்னும் இல்லை',
  noDueCards: 'இன்று எதுவும் இல்லை',
  latestBadge: 'புதிய பதக்கம்',
  formatQuizAvailable: (questionCount: number): string => `${questionCount} கேள்விகள்`,
  formatQuizInProgress: (answeredCount: number, questionCount: number): string =>
    `தொடருங்கள் · ${answeredCount}/${questionCount}`,
  formatQuizCompleted: (score: number, questionCount: number): string =>
    `முடிந்தது · ${score}/${questionCount}`,
  formatDueCards: (count: number): string => `இன்று ${formatCount(count, 'அட்டை', 'அட்டைகள்')}`,
  formatStreak: (dayCount: number): string => `${dayCount} நாள் தொடர் வாசிப்பு`,
  formatRecentDays: (dayCount: number): string => `கடந்த 7 நாள்களில் ${dayCount} நாள் படித்தீர்கள்`,
};
