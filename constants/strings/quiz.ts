import { formatCount } from '@/constants/strings/common';
import type { QuizMode } from '@/types/quiz';

function formatSeconds(seconds: number): string {
  return formatCount(seconds, 'வினாடி', 'வினாடிகள்');
}

export const QUIZ_STRINGS = {
  modeNames: { daily: 'இன்றைய சவால்', timed: 'நேரச் சவால்' } satisfies Record<QuizMode, string>,
  pastDailyName: 'அன்றைய சவால்',
  practiceName: 'பயிற்சிச் சுற்று',
  startDaily: 'விடையளிக்கத் தொடங்கு',
  startTimed: 'நேரச் சவாலைத் தொடங்கு',
  resumeDaily: 'தொடர்ந்து விடையளி',
  resumeTimed: 'நேரச் சவாலைத் தொடர்',
  today: 'இன்று',
  yesterday: 'நேற்று',
  recentAttempts: 'முந்தைய முயற்சிகள்',
  noAttemptsTitle: 'இன்னும் முயற்சிகள் இல்லை',
  noAttemptsMessage: 'ஒரு சவாலை முடியுங்கள். உங்கள் மதிப்பெண் இங்கே தெரியும்.',
  startFailedTitle: 'சவாலைத் தொடங்க முடியவில்லை',
  startFailedMessage: 'கைப்பேசியில் இடம் உள்ளதா என்று பார்த்து மீண்டும் முயலுங்கள்.',
  formatDailyRules: (questionCount: number): string =>
    `${questionCount} கேள்விகள் · நாளுக்கு ஒரு முறை`,
  formatTimedRules: (questionCount: number, seconds: number): string =>
    `${questionCount} கேள்விகள் · ${seconds}\u00a0வினாடிகள்`,
  formatCompleted: (score: number, questionCount: number): string =>
    `முடிந்தது, மதிப்பெண் ${score}/${questionCount}`,
  formatBestScore: (score: number, questionCount: number): string =>
    `சிறந்த மதிப்பெண் ${score}/${questionCount}`,

  optionLetters: ['அ', 'ஆ', 'இ', 'ஈ'],
  optionStates: { correct: 'சரியான விடை', incorrect: 'தவறான விடை' },
  correctFeedback: 'சரியாகச் சொன்னீர்கள்!',
  nextQuestion: 'அடுத்த கேள்வி',
  showResult: 'முடிவைப் பார்',
  formatQuestionNumber: (questionNumber: number, questionCount: number): string =>
    `கேள்வி ${questionNumber}\u00a0/\u00a0${questionCount}`,
  formatCorrectAnswer: (answer: string): string => `சரியான விடை: ${answer}`,
  formatRemainingTime: (seconds: number): string => `இன்னும் ${formatSeconds(seconds)}`,

  ratings: {
    perfect: 'அற்புதம்!',
    high: 'அருமை!',
    medium: 'நல்ல முயற்சி!',
    low: 'தொடர்ந்து பயிலுங்கள்!',
  },
  isBestScore: 'இதுவே உங்கள் சிறந்த மதிப்பெண்',
  timedOut: 'நேரம் முடிந்தது',
  correctCount: 'சரி',
  incorrectCount: 'தவறு',
  duration: 'நேரம்',
  bestScore: 'சிறந்தது',
  missedQuestions: 'மீண்டும் பார்க்க',
  unanswered: 'விடையளிக்கவில்லை',
  addMissedCards: 'தவறியவற்றை அட்டையாக்கு',
  noMissedTitle: 'எல்லா விடைகளும் சரி',
  noMissedMessage: 'ஒரு கேள்வியும் தவறவில்லை. இப்படியே தொடருங்கள்!',
  formatGivenAnswer: (answer: string): string => `உங்கள் விடை: ${answer}`,
  formatScore: (score: number, questionCount: number): string =>
    `மதிப்பெண் ${questionCount}க்கு ${score}`,
};
