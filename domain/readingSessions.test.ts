import { buildReadingSessions } from '@/domain/readingSessions';

function buildSessions(startTime, endTime) {
  return buildReadingSessions(
    'a',
    new Date(`2027-07-${startTime}`),
    new Date(`2027-07-${endTime}`),
  );
}

test('a session is capped at 30 minutes', () => {
  expect(buildSessions('15T10:00', '15T11:00')).toMatchObject([{ seconds: 1800 }]);
});

test('a session is split at local midnight', () => {
  expect(buildSessions('14T23:58', '15T00:03')).toMatchObject([
    { localDate: '2027-07-14', seconds: 120 },
    { localDate: '2027-07-15', seconds: 180 },
  ]);
});

test('a screen left on overnight adds nothing to the next day', () => {
  expect(buildSessions('14T22:00', '15T07:00')).toMatchObject([{ localDate: '2027-07-14' }]);
});

test('a clock set back gives no negative session', () => {
  expect(buildSessions('15T10:00', '15T09:00')).toEqual([]);
});

test('a later save of one session has the same id', () => {
  expect(buildSessions('15T10:00', '15T10:02')[0].id).toBe(
    buildSessions('15T10:00', '15T10:01')[0].id,
  );
});
