export type SqlValue = string | number | null;

/** The statements that a repository may run. It is valid only inside its `Database` callback. */
export interface Transaction {
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends Transaction {
  execAsync(sql: string): Promise<void>;
  closeAsync(): Promise<void>;
}

export type DatabaseTask<Result> = (transaction: Transaction) => Promise<Result>;

/** Runs tasks one at a time, in call order. Calling either method inside a task deadlocks. */
export interface Database {
  /** Runs a read-only task. No write interleaves, so it sees one consistent snapshot. */
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits the task's writes, or rolls all of them back if it throws. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export type TableName =
  | 'activeQuizzes'
  | 'bookmarks'
  | 'cardReviews'
  | 'collectionItems'
  | 'collections'
  | 'earnedBadges'
  | 'highlights'
  | 'notes'
  | 'quizAttempts'
  | 'quotes'
  | 'readingProgress'
  | 'readingSessions'
  | 'settings'
  | 'shareCards'
  | 'studyCards';

export interface CommandContext {
  database: Database;
  now: Date;
  createId: () => string;
  getRandom: () => number;
}

/** One write: a single transaction that reads rows, applies a domain rule and stores the result. */
export type Command<Input, Result> = (context: CommandContext, input: Input) => Promise<Result>;
