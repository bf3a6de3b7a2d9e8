import { circuitFieldWording } from '../circuitWording';

const NOT_READ = { position: null, isRead: false };
const WITH_GPS = { position: { lat: 45, lon: 9 }, isRead: true };

const wordingOf = (state) =>
  circuitFieldWording({
    chosenName: null,
    foundName: null,
    mayDetect: true,
    runs: [NOT_READ],
    ...state,
  });

it('says that a guess from the phone gives way to the run’s own GPS', () => {
  expect(wordingOf({ foundName: 'Club track' })).toEqual({
    text: 'Club track',
    hint: 'Where this phone is. A run’s own GPS comes first.',
  });
});

it('shows the user’s choice in place of what was found', () => {
  expect(wordingOf({ foundName: 'Club track', chosenName: 'Adria' })).toEqual({ text: 'Adria' });
});

it('leaves a file that is yet to be downloaded to its GPS', () => {
  expect(wordingOf({}).text).toBe('Find from GPS');
});

it('says when a run’s track isn’t listed', () => {
  expect(wordingOf({ runs: [WITH_GPS] }).hint).toMatch(/isn’t listed/);
});

it('says nothing about location once it is denied', () => {
  expect(wordingOf({ mayDetect: false })).toEqual({ text: undefined });
});
