export const HOME_STRINGS = {
  startFirstArticle: 'முதல் கட்டுரையில் தொடங்குங்கள்',
  continueReading: 'தொடர்ந்து படிக்க',
  nextArticle: 'அடுத்துப் படிக்க',
  advertisement: 'விளம்பரம்',
  formatStreak: (dayCount: number): string => `${dayCount} நாள் தொடர் வாசிப்பு`,
  formatRecentDays: (dayCount: number): string => `கடந்த 7 நாள்களில் ${dayCount} நாள் படித்தீர்கள்`,
};
