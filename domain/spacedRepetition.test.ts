import { createStudyCard, getIntervalDays, gradeCard } from '@/domain/spacedRepetition';
import { buildStudyCard } from '@/test/factories/studyCards';

test('a new card is in box 1 and due on the local date', () => {
  const draft = { front: 'கேள்வி', back: 'விடை', articleId: null };

  const card = createStudyCard('card-1', draft, new Date('2027-07-15T00:30:00+05:30'));

  expect(card).toMatchObject({ box: 1, dueDate: '2027-07-15', lastReviewed: null });
});

describe.each([
  { box: 1, grade: 'good', nextBox: 2, intervalDays: 2, dueDate: '2027-07-17' },
  { box: 2, grade: 'good', nextBox: 3, intervalDays: 4, dueDate: '2027-07-19' },
  { box: 3, grade: 'good', nextBox: 4, intervalDays: 8, dueDate: '2027-07-23' },
  { box: 4, grade: 'good', nextBox: 5, intervalDays: 16, dueDate: '2027-07-31' },
  { box: 5, grade: 'good', nextBox: 6, intervalDays: 32, dueDate: '2027-08-16' },
  { box: 6, grade: 'good', nextBox: 6, intervalDays: 32, dueDate: '2027-08-16' },
  { box: 1, grade: 'hard', nextBox: 1, intervalDays: 1, dueDate: '2027-07-16' },
  { box: 4, grade: 'hard', nextBox: 4, intervalDays: 8, dueDate: '2027-07-23' },
  { box: 1, grade: 'again', nextBox: 1, intervalDays: 1, dueDate: '2027-07-16' },
  { box: 6, grade: 'again', nextBox: 1, intervalDays: 1, dueDate: '2027-07-16' },
] as const)('grade $grade in box $box', ({ box, grade, nextBox, intervalDays, dueDate }) => {
  test(`gives box ${nextBox} and dueDate ${dueDate}`, () => {
    const card = gradeCard(buildStudyCard({ box }), grade, '2027-07-15');

    expect(card).toMatchObject({ box: nextBox, dueDate });
  });

  test(`has an interval of ${intervalDays} days`, () => {
    expect(getIntervalDays(box, grade)).toBe(intervalDays);
  });
});

test('the interval of an overdue card starts today', () => {
  const card = buildStudyCard({ dueDate: '2027-01-01' });

  expect(gradeCard(card, 'good', '2027-07-15').dueDate).toBe('2027-07-17');
});

test.each([
  ['the end of a year', '2027-12-31', '2028-01-02'],
  ['a leap day', '2028-02-28', '2028-03-01'],
])('an interval spans %s', (_name, today, expected) => {
  expect(gradeCard(buildStudyCard(), 'good', today).dueDate).toBe(expected);
});
