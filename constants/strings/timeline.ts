export const TIMELINE_STRINGS = {
  decades: 'பத்தாண்டுகள்',
  endTitle: 'முழுக் கதையையும் படியுங்கள்',
  endMessage: 'இந்த நிகழ்வுகளின் பின்னணியை நூலகக் கட்டுரைகள் விரிவாகச் சொல்கின்றன.',
  formatAge: (minimum: number, maximum: number): string =>
    minimum === maximum ? `வயது\u00a0${minimum}` : `வயது\u00a0${minimum} அல்லது\u00a0${maximum}`,
};
