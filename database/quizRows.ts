interface QuizArrays {
  questionIds: string[];
  answers: number[];
}
type QuizJsonColumns = Record<keyof QuizArrays, string>;

/** The stored form of an attempt or an active quiz, whose arrays are JSON text. */
export type QuizRow<Quiz extends QuizArrays> = Omit<Quiz, keyof QuizArrays> & QuizJsonColumns;

export function serializeQuiz<Quiz extends QuizArrays>(quiz: Quiz): QuizRow<Quiz> {
  const { questionIds, answers, ...columns } = quiz;
  return { ...columns, questionIds: JSON.stringify(questionIds), answers: JSON.stringify(answers) };
}

export function parseQuizRow<Row extends QuizJsonColumns>(
  row: Row,
): Omit<Row, keyof QuizArrays> & QuizArrays {
  const { questionIds, answers, ...columns } = row;
  return { ...columns, questionIds: JSON.parse(questionIds), answers: JSON.parse(answers) };
}
