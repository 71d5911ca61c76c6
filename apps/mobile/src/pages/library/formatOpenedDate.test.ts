import { formatOpenedDate } from './formatOpenedDate';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 0, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 28), '28 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatOpenedDate(date.getTime())).toBe(expected);
});
