export const QUOTE_STRINGS = {
  formatPassageTooLong: (maxLetters: number): string =>
    `பட அட்டையில் ${maxLetters} எழுத்துகள் வரையே இடம்பெறும். சிறிய பகுதியைத் தேர்ந்தெடுங்கள்.`,
};
