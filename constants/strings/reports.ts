import { formatCount } from '@/constants/strings/common';

export const REPORT_STRINGS = {
  period: 'அறிக்கைக்கான காலம்',
  customPeriod: 'வேறு',
  changeDates: 'தேதிகளை மாற்று',
  articlesCompleted: 'முடித்த கட்டுரைகள்',
  minutesRead: 'படித்த நிமிடங்கள்',
  quizAverage: 'வினாடி வினா சராசரி',
  cardsReviewed: 'அட்டைப் பயிற்சிகள்',
  badgesEarned: 'பெற்ற பதக்கங்கள்',
  noActivity: 'இந்தக் காலத்தில் செயல்பாடு எதுவும் இல்லை',
  noActivityHint: 'வேறு தேதிகளைத் தேர்ந்தெடுங்கள், அல்லது ஒரு கட்டுரையைப் படியுங்கள்.',
  savePdf: 'PDF சேமி',
  formatPresetPeriod: (dayCount: number): string => `${dayCount} நாள்`,
  formatDayCount: (dayCount: number): string => formatCount(dayCount, 'நாள்', 'நாள்கள்'),
};

export const DATE_RANGE_STRINGS = {
  title: 'அறிக்கைக் காலம்',
  firstDate: 'தொடக்கம்',
  lastDate: 'முடிவு',
  firstTapHint: 'இரண்டு தேதிகளைத் தொடுங்கள்.',
  secondTapHint: 'இன்னொரு தேதியைத் தொடுங்கள்.',
  previousMonth: 'முந்தைய மாதம்',
  nextMonth: 'அடுத்த மாதம்',
  today: 'இன்று',
  selected: 'தேர்ந்தெடுக்கப்பட்டது',
  confirm: 'அறிக்கையைக் காட்டு',
};

export const REPORT_PDF_STRINGS = {
  title: 'கற்றல் அறிக்கை',
  learnerName: 'பெயர்',
  learnerClass: 'வகுப்பு',
  article: 'கட்டுரை',
  category: 'பிரிவு',
  completionDate: 'முடித்த நாள்',
  quizScores: 'வினாடி வினா மதிப்பெண்கள்',
  quizMode: 'சவால்',
  quizModeNames: { daily: 'அன்றைய சவால்', timed: 'நேரச் சவால்' },
  attemptCount: 'முயற்சிகள்',
  correctAnswers: 'சரியான விடைகள்',
  average: 'சராசரி',
  bestScore: 'சிறந்த மதிப்பெண்',
  dailyActivity: 'நாள்வாரிச் செயல்பாடு',
  date: 'நாள்',
  dailyActivityNote:
    'நிமிடங்கள் முழு எண்ணாக்கப்பட்டுள்ளன. ஒரே நாளில் பல முறை முயன்ற சவாலுக்குச் சிறந்த மதிப்பெண் தரப்பட்டுள்ளது.',
  formatAttemptCount: (attemptCount: number): string => `(${attemptCount} முறை)`,
  formatActiveDays: (activeDayCount: number, dayCount: number): string =>
    `பயின்ற நாள்கள்: ${activeDayCount} / ${dayCount}`,
  formatCreationDate: (date: string): string => `உருவாக்கிய நாள்: ${date}`,
};
