export const APPEARANCE_STRINGS = {
  title: 'தோற்றம்',
  fontSize: 'எழுத்தின் அளவு',
  decreaseFontSize: 'எழுத்தைச் சிறிதாக்கு',
  increaseFontSize: 'எழுத்தைப் பெரிதாக்கு',
  sampleLetter: 'அ',
  sampleText: 'எழுத்து இந்த அளவில் தெரியும்.',
  theme: 'திரையின் நிறம்',
  themeNames: { system: 'தானாக', light: 'பகல்', dark: 'இரவு' },
  highContrast: 'அதிக நிற வேறுபாடு',
  reducedMotion: 'அசைவுகளைக் குறை',
};
