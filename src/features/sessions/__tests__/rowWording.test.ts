import { aDriver, aKart, aSession } from '../../../../test/builders';
import { rowWording } from '../rowWording';

const summary = {
  session: aSession({ startedAt: new Date(2024, 5, 14, 9, 30).toISOString() }),
  driver: aDriver(),
  kart: aKart(),
  circuitName: 'Club track',
  conditions: { purpose: 'heat', surface: 'wet', airTemperatureC: null },
};

it('says who drove what, where, when and in which conditions', () => {
  expect(rowWording(summary)).toEqual({
    title: 'Junior driver',
    place: 'Club track',
    facts: '14 Jun 2024, 09:30 · Kart 1 · Heat · Wet',
  });
});

it('leaves the day and the circuit to a track day’s heading', () => {
  expect(rowWording(summary, 'trackDay')).toMatchObject({
    place: null,
    facts: '09:30 · Kart 1 · Heat · Wet',
  });
});

it('leads with the time on a driver’s own page', () => {
  expect(rowWording(summary, 'driver').title).toBe('14 Jun 2024, 09:30');
});
