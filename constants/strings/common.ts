/** Returns `count` followed by the singular or the plural noun. */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export const COMMON_STRINGS = {
  appName: 'கல்விக்கண்',
  back: 'பின் செல்',
  close: 'மூடு',
  cancel: 'வேண்டாம்',
  done: 'முடிந்தது',
  save: 'சேமி',
  share: 'பகிர்',
  delete: 'நீக்கு',
  edit: 'திருத்து',
  undo: 'திரும்பப் பெறு',
  retry: 'மீண்டும் முயல்க',
  loading: 'ஏற்றுகிறது',
  clearSearch: 'தேடலை அழி',
  readArticle: 'கட்டுரையைப் படிக்க',
  goToLibrary: 'நூலகத்துக்குச் செல்',
  writeFailed: 'சேமிக்க முடியவில்லை. கைப்பேசியில் இடம் உள்ளதா என்று பார்த்து மீண்டும் முயலுங்கள்.',
  textRequired: 'இதை நிரப்புங்கள்.',
  discardTitle: 'எழுதியதைக் கைவிடவா?',
  discardMessage: 'மாற்றங்களை நீங்கள் இன்னும் சேமிக்கவில்லை.',
  discard: 'கைவிடு',
  keepEditing: 'தொடர்ந்து எழுது',
  formatTextTooLong: (maxLetters: number): string => `${maxLetters} எழுத்துகளுக்குள் சுருக்குங்கள்.`,
  formatMinutes: (minutes: number): string => `${minutes}\u00a0நிமிடம்`,
  formatPercent: (percent: number): string => `${Math.floor(percent)}%`,
};

/** The name of each feature, as its screen title, Home tile and menu entry show it. */
export const FEATURE_NAMES = {
  home: 'முகப்பு',
  library: 'நூலகம்',
  menu: 'எல்லாப் பகுதிகளும்',
  timeline: 'காலக்கோடு',
  quotes: 'பொன்மொழி',
  annotations: 'குறிப்புகள்',
  collections: 'தொகுப்புகள்',
  cards: 'பயிற்சி அட்டை',
  quiz: 'வினாடி வினா',
  achievements: 'பதக்கங்கள்',
  reports: 'அறிக்கை',
  settings: 'அமைப்புகள்',
};
