export const ACHIEVEMENT_STRINGS = {
  earned: 'பெற்ற பதக்கம்',
  celebrationMessage: 'வாழ்த்துகள்! புதிய பதக்கம் பெற்றுள்ளீர்கள்.',
  showBadges: 'பதக்கங்களைப் பார்',
  formatEarnedCount: (earnedCount: number, badgeCount: number): string =>
    `${badgeCount} பதக்கங்களில் ${earnedCount} பெற்றுள்ளீர்கள்`,
  formatLockedProgress: (value: number, target: number): string =>
    `இன்னும் பெறவில்லை, ${target}க்கு ${value}`,
};
