export type SettingsRouteParams = {
  Settings: undefined;
  VoiceSettings: undefined;
  About: undefined;
  Sources: undefined;
  Licence: { licenceId: 'font' | 'icons' };
};
