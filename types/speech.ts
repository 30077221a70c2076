export interface TamilVoice {
  /** The engine's identifier, which `settings.ttsVoice` stores. */
  id: string;
  /** The engine's language tag, such as ta-IN. */
  language: string;
  /** The upper-case region of `language`, such as IN or LK, or null if it has none. */
  region: string | null;
  requiresNetwork: boolean;
}
