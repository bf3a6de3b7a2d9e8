import { aDriver, aKart, aSession } from '../../../../test/builders';
import { rowWording } from '../rowWording';

const summary = {
  session: aSession({ startedAt: new Date(2024, 5, 14, 9, 30).toISOString() }),
  driver: aDriver(),
  kart: aKart(),
  circuitName: 'Club track',
  conditions: { purpose: 'heat', surface: 'wet', airTemperatureC: null },
};

it('says who drove where, when and in which conditions', () => {
  expect(rowWording(summary)).toEqual({
    title: 'Junior driver',
    place: 'Club track',
    facts: '14 Jun 2024, 09:30 · Heat · Wet',
  });
});

it('names the kart in place of the day and circuit that a heading gives', () => {
  expect(rowWording(summary, 'trackDay')).toMatchObject({
    place: null,
    facts: '09:30 · Kart 1 · Heat · Wet',
  });
});

it('leads with the circuit on a driver’s own page', () => {
  expect(rowWording(summary, 'driver').title).toBe('Club track');
});
