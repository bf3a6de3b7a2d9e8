import { amountLeft, intervalText } from '../serviceWording';

const MINUTE_MS = 60_000;

it.each([
  ['2 h 10 min left', { urgency: 'fine', leftMs: 130 * MINUTE_MS }],
  ['8 h or 1 session left', { urgency: 'soon', leftMs: 480 * MINUTE_MS, leftSessions: 1 }],
  ['1 min left', { urgency: 'soon', leftMs: 1 }],
  ['Interval reached', { urgency: 'due', leftMs: 5 * MINUTE_MS, leftSessions: 0 }],
  ['20 min over', { urgency: 'due', leftMs: -20 * MINUTE_MS, leftSessions: 3 }],
  ['45 min run since', { urgency: 'noInterval', usedMs: 45 * MINUTE_MS }],
])('says "%s"', (text, status) => {
  expect(amountLeft({ leftMs: null, leftSessions: null, ...status })).toBe(text);
});

it.each([
  ['Every 8 hours or 6 sessions', 8, 6],
  ['Every 1.5 hours', 1.5, null],
  ['No interval', null, null],
])('words an interval as "%s"', (text, dueEveryHours, dueEverySessions) => {
  expect(intervalText({ dueEveryHours, dueEverySessions })).toBe(text);
});
