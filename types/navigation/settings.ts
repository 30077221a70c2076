export type SettingsRouteParams = {
  Settings: undefined;
  VoiceSettings: undefined;
  About: undefined;
};
