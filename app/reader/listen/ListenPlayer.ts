import { splitSentences } from '@/domain/sentences';
import { selectVoice } from '@/domain/speech';
import type { SpeechService } from '@/services/speech';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import type { TamilVoice } from '@/types/speech';
import type { TextRange } from '@/types/text';

export type ListenStatus =
  'closed' | 'loading' | 'playing' | 'paused' | 'finished' | 'failed' | 'no-voice';

export interface ArticleSentence extends TextRange {
  paragraphIndex: number;
  text: string;
}

export interface ListenState {
  status: ListenStatus;
  /** The sentence that is being spoken, or that `play` would speak again. */
  spokenSentence: ArticleSentence | null;
  hasPrevious: boolean;
  hasNext: boolean;
}

type SpeechSettings = Pick<Settings, 'ttsRate' | 'ttsVoice'>;

const STATUSES_WITHOUT_SENTENCE: readonly ListenStatus[] = ['closed', 'finished', 'no-voice'];

function listSentences(paragraphs: readonly string[]): ArticleSentence[] {
  return paragraphs.flatMap((paragraph, paragraphIndex) =>
    splitSentences(paragraph).map(({ start, end }) => ({
      paragraphIndex,
      start,
      end,
      text: paragraph.slice(start, end),
    })),
  );
}

/**
 * Speaks an article one sentence at a time. Android cannot pause an utterance, so pausing stops
 * it and resuming repeats the sentence.
 */
export class ListenPlayer {
  private state: ListenState = {
    status: 'closed',
    spokenSentence: null,
    hasPrevious: false,
    hasNext: false,
  };
  private sentences: ArticleSentence[] = [];
  private sentenceIndex = 0;
  private settings: SpeechSettings = DEFAULT_SETTINGS;
  private voice: TamilVoice | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly speech: SpeechService,
    private readonly paragraphs: readonly string[],
  ) {}

  getState = (): ListenState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Plays from the sentence at `textOffset` of the paragraph, or from the top if there is none. */
  start = (paragraphIndex: number, textOffset = 0): void => {
    // Splitting on first use keeps it out of the time that an article takes to open.
    if (this.sentences.length === 0) this.sentences = listSentences(this.paragraphs);
    const index = this.sentences.findIndex(
      (sentence) =>
        sentence.paragraphIndex > paragraphIndex ||
        (sentence.paragraphIndex === paragraphIndex && sentence.end > textOffset),
    );
    void this.loadVoiceAndSpeak(Math.max(index, 0));
  };

  /** Resumes or retries the current sentence. A finished article starts again. */
  play = (): void => {
    void this.loadVoiceAndSpeak(this.state.status === 'finished' ? 0 : this.sentenceIndex);
  };

  pause = (): void => {
    const { status } = this.state;
    if (status === 'loading' || status === 'playing') this.setState('paused');
  };

  close = (): void => {
    if (this.state.status !== 'closed') this.setState('closed');
  };

  skipToPrevious = (): void => {
    if (this.state.hasPrevious) this.skipTo(this.sentenceIndex - 1);
  };

  skipToNext = (): void => {
    if (this.state.hasNext) this.skipTo(this.sentenceIndex + 1);
  };

  /** A new rate restarts the sentence that is being spoken. A new voice applies on `play`. */
  setSettings(settings: SpeechSettings): void {
    const hasRateChanged = settings.ttsRate !== this.settings.ttsRate;
    this.settings = settings;
    if (hasRateChanged && this.state.status === 'playing') this.skipTo(this.sentenceIndex);
  }

  private skipTo(index: number): void {
    if (this.state.status === 'playing') void this.speakFrom(index);
    else if (this.state.status === 'loading') void this.loadVoiceAndSpeak(index);
    else this.setState('paused', index);
  }

  /** Lists the voices on each play, because one can be installed or removed at any time. */
  private async loadVoiceAndSpeak(index: number): Promise<void> {
    const loadingState = this.setState('loading', index);
    const voices = await this.speech.listTamilVoices();
    if (this.state !== loadingState) return;
    this.voice = selectVoice(voices, this.settings.ttsVoice);
    void this.speakFrom(index);
  }

  private async speakFrom(index: number): Promise<void> {
    const { voice } = this;
    const sentence = this.sentences[index];
    if (!voice || !sentence) {
      this.setState(voice ? 'finished' : 'no-voice', index);
      return;
    }

    const playingState = this.setState('playing', index);
    const outcome = await this.speech.speak(sentence.text, { voice, rate: this.settings.ttsRate });
    if (this.state !== playingState) return;
    if (outcome === 'finished') void this.speakFrom(index + 1);
    else this.setState(outcome === 'failed' ? 'failed' : 'paused');
  }

  /**
   * Stops any utterance of the previous state and returns the new one. An asynchronous step
   * compares it with `this.state` afterwards, and does nothing if a command has replaced it.
   */
  private setState(status: ListenStatus, index = this.sentenceIndex): ListenState {
    if (this.state.status === 'playing') this.speech.stop();
    const sentence = STATUSES_WITHOUT_SENTENCE.includes(status) ? null : this.sentences[index];
    const state = {
      status,
      spokenSentence: sentence ?? null,
      hasPrevious: index > 0,
      hasNext: index < this.sentences.length - 1,
    };
    this.state = state;
    this.sentenceIndex = index;
    this.listeners.forEach((listener) => listener());
    return state;
  }
}
