export const QUOTE_STRINGS = {
  filter: 'பொன்மொழி வகை',
  filterAll: 'எல்லாம்',
  filterOthers: 'மற்றவர்கள்',
  filterSaved: 'சேமித்தவை',
  paraphraseNotice: 'பொன்மொழிகள் கருத்தின் சுருக்கமே; பேசிய அதே சொற்கள் அல்ல.',
  savedPassage: 'சேமித்த வரிகள்',
  makeCard: 'பட அட்டை செய்',
  openArticle: 'கட்டுரை',
  deletePassage: 'சேமித்த வரிகளை நீக்கு',
  deleteTitle: 'இந்த வரிகளை நீக்கவா?',
  deleteMessage: 'இவற்றின் பட அட்டைகளும் நீங்கும். கோப்பாகச் சேமித்த படங்கள் இருக்கும்.',
  deleted: 'வரிகள் நீக்கப்பட்டன',
  emptyTitle: 'சேமித்த வரிகள் இல்லை',
  emptyMessage:
    'கட்டுரையில் பிடித்த வரியை அழுத்திப் பிடித்து, ‘பட அட்டை’ என்பதைத் தொடுங்கள். அந்த வரி இங்கே சேரும்.',
  formatArticleCredit: (articleTitle: string): string => `கட்டுரை: ${articleTitle}`,
  formatPassageTooLong: (maxLetters: number): string =>
    `பட அட்டையில் ${maxLetters} எழுத்துகள் வரையே இடம்பெறும். சிறிய பகுதியைத் தேர்ந்தெடுங்கள்.`,
};

export const CARD_STUDIO_STRINGS = {
  title: 'பட அட்டை',
  background: 'பின்னணி',
  backgroundNames: {
    kolam: 'கோலம்',
    khadi: 'கதர்',
    palmyra: 'பனை',
    lamps: 'அகல் விளக்கு',
    slate: 'எழுதுபலகை',
    silk: 'பட்டு',
  },
  alignment: 'வரிகளின் சீரமைப்பு',
  alignmentNames: { left: 'இடது', center: 'நடு', right: 'வலது' },
  largestFit: 'வரிகள் முழுவதும் அடங்கும் மிகப் பெரிய அளவு இது.',
  tooLongTitle: 'இந்த வரிகள் அட்டையில் அடங்கவில்லை',
  formatPreview: (text: string, credit: string): string => `பட அட்டையின் முன்னோட்டம்: ${text} ${credit}`,
};
