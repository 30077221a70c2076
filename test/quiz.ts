import { screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/questions';
import { openMenuEntry, pressAndWait, renderApp } from '@/test/renderApp';

const OPTION_LETTERS = ['அ', 'ஆ', 'இ', 'ஈ'];
const START_LABELS = { daily: 'விடையளிக்கத் தொடங்கு', timed: 'நேரச் சவாலைத் தொடங்கு' };

export async function renderQuizHub(options = {}) {
  const app = await renderApp(options);
  await openMenuEntry('வினாடி வினா');
  return app;
}

export async function renderStartedQuiz(mode: keyof typeof START_LABELS, options = {}) {
  const app = await renderQuizHub(options);
  await pressAndWait(START_LABELS[mode]);
  return app;
}

export function getVisibleQuestion() {
  const prompt = screen.getAllByRole('heading').at(-1).props.children;
  return QUESTIONS.find(({ promptTa }) => promptTa === prompt);
}

/** Returns the label of the option that is `offset` positions after the correct one. */
export function getOptionLabel(offset: number) {
  const { options, correctIndex } = getVisibleQuestion();
  const optionIndex = (correctIndex + offset) % options.length;
  return `${OPTION_LETTERS[optionIndex]}, ${options[optionIndex]}`;
}

/** Answers and leaves one question for each entry of `outcomes`. Returns those questions. */
export async function answerQuestions(outcomes: ('correct' | 'incorrect')[]) {
  const questions = [];
  for (const outcome of outcomes) {
    questions.push(getVisibleQuestion());
    await pressAndWait(getOptionLabel(outcome === 'correct' ? 0 : 1));
    await pressAndWait(/^(அடுத்த கேள்வி|முடிவைப் பார்)$/);
  }
  return questions;
}
