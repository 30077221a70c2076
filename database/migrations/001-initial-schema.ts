// Columns carry the data model's field names. Maximum text lengths are enforced by the schemas in
// types/, because SQL length() counts code points. articleId, quoteId, cardId and refId have no
// foreign key: their targets are bundled content, or may be deleted first.
export const INITIAL_SCHEMA = `
CREATE TABLE readingProgress (
  articleId TEXT PRIMARY KEY,
  percent REAL NOT NULL CHECK (percent BETWEEN 0 AND 100),
  lastParagraph INTEGER NOT NULL CHECK (lastParagraph >= 0),
  minutesRead REAL NOT NULL CHECK (minutesRead >= 0),
  completedAt TEXT,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE readingSessions (
  id TEXT PRIMARY KEY,
  articleId TEXT NOT NULL,
  startedAt TEXT NOT NULL,
  seconds INTEGER NOT NULL CHECK (seconds >= 0),
  localDate TEXT NOT NULL
) STRICT;
CREATE INDEX readingSessionsByDate ON readingSessions (localDate, seconds);
CREATE INDEX readingSessionsByArticle ON readingSessions (articleId, seconds);

CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY,
  articleId TEXT NOT NULL,
  paragraph INTEGER NOT NULL CHECK (paragraph >= 0),
  excerpt TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX bookmarksByParagraph ON bookmarks (articleId, paragraph);

CREATE TABLE highlights (
  id TEXT PRIMARY KEY,
  articleId TEXT NOT NULL,
  paragraph INTEGER NOT NULL CHECK (paragraph >= 0),
  start INTEGER NOT NULL CHECK (start >= 0),
  "end" INTEGER NOT NULL CHECK ("end" > start),
  colour TEXT NOT NULL CHECK (colour IN ('yellow', 'green', 'blue', 'pink')),
  excerpt TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX highlightsByParagraph ON highlights (articleId, paragraph);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  articleId TEXT NOT NULL,
  paragraph INTEGER NOT NULL CHECK (paragraph >= 0),
  highlightId TEXT REFERENCES highlights (id) ON DELETE CASCADE,
  text TEXT NOT NULL CHECK (text <> ''),
  excerpt TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX notesByParagraph ON notes (articleId, paragraph);
CREATE INDEX notesByHighlight ON notes (highlightId);

CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE CHECK (name <> ''),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE collectionItems (
  id TEXT PRIMARY KEY,
  collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('article', 'highlight')),
  refId TEXT NOT NULL,
  position INTEGER NOT NULL CHECK (position >= 0),
  UNIQUE (collectionId, kind, refId)
) STRICT;
CREATE INDEX collectionItemsByReference ON collectionItems (kind, refId);

CREATE TABLE studyCards (
  id TEXT PRIMARY KEY,
  front TEXT NOT NULL CHECK (front <> ''),
  back TEXT NOT NULL CHECK (back <> ''),
  articleId TEXT,
  box INTEGER NOT NULL CHECK (box BETWEEN 1 AND 6),
  dueDate TEXT NOT NULL,
  lastReviewed TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX studyCardsByDueDate ON studyCards (dueDate);
CREATE INDEX studyCardsByCreation ON studyCards (createdAt DESC, id);

CREATE TABLE cardReviews (
  id TEXT PRIMARY KEY,
  cardId TEXT NOT NULL,
  grade TEXT NOT NULL CHECK (grade IN ('again', 'hard', 'good')),
  localDate TEXT NOT NULL,
  reviewedAt TEXT NOT NULL
) STRICT;
CREATE INDEX cardReviewsByDate ON cardReviews (localDate);

CREATE TABLE quizAttempts (
  id TEXT PRIMARY KEY,
  mode TEXT NOT NULL CHECK (mode IN ('daily', 'timed')),
  date TEXT NOT NULL,
  questionIds TEXT NOT NULL CHECK (json_valid(questionIds)),
  answers TEXT NOT NULL CHECK (json_valid(answers)),
  score INTEGER NOT NULL CHECK (score >= 0),
  durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
  finishedAt TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX dailyQuizAttemptsByDate ON quizAttempts (date) WHERE mode = 'daily';
CREATE INDEX quizAttemptsByDate ON quizAttempts (date, finishedAt);
CREATE INDEX quizAttemptsByScore ON quizAttempts (mode, score);

CREATE TABLE activeQuizzes (
  mode TEXT PRIMARY KEY CHECK (mode IN ('daily', 'timed')),
  localDate TEXT NOT NULL,
  questionIds TEXT NOT NULL CHECK (json_valid(questionIds)),
  answers TEXT NOT NULL CHECK (json_valid(answers)),
  startedAt TEXT NOT NULL
) STRICT;

CREATE TABLE earnedBadges (
  badgeId TEXT PRIMARY KEY,
  earnedAt TEXT NOT NULL,
  isCelebrationPending INTEGER NOT NULL DEFAULT 0 CHECK (isCelebrationPending IN (0, 1))
) STRICT;

CREATE TABLE quotes (
  id TEXT PRIMARY KEY,
  textTa TEXT NOT NULL CHECK (textTa <> ''),
  articleId TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE shareCards (
  id TEXT PRIMARY KEY,
  quoteId TEXT NOT NULL,
  background INTEGER NOT NULL CHECK (background BETWEEN 0 AND 5),
  fontSize INTEGER NOT NULL CHECK (fontSize > 0),
  align TEXT NOT NULL CHECK (align IN ('left', 'center', 'right')),
  imagePath TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  fontScale INTEGER NOT NULL CHECK (fontScale BETWEEN 100 AND 200),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  highContrast INTEGER NOT NULL CHECK (highContrast IN (0, 1)),
  reducedMotion INTEGER NOT NULL CHECK (reducedMotion IN (0, 1)),
  ttsRate REAL NOT NULL CHECK (ttsRate BETWEEN 0.75 AND 1.5),
  ttsVoice TEXT,
  analyticsOptIn INTEGER NOT NULL CHECK (analyticsOptIn IN (0, 1)),
  contentVersion INTEGER NOT NULL
) STRICT;
`;
