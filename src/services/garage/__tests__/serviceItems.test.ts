import { randomUUID } from 'node:crypto';
import { aKart, aRun, aServiceRecord, anEngine } from '../../../../test/builders';
import { recordsWith } from '../../../../test/recordsWith';
import { repeatOf, serviceItems, upcomingService } from '../serviceItems';
import { at, minutes } from './times';

const [kart, engine] = [aKart(), anEngine()];
const onKart = (fields) => aServiceRecord({ vehicleId: kart.id, ...fields });
const onEngine = (fields) => aServiceRecord({ engineId: engine.id, ...fields });
const heat = (fields) =>
  aRun({
    vehicleId: kart.id,
    engineId: engine.id,
    startedAt: at('14:00'),
    durationMs: minutes(10),
    ...fields,
  });
const garage = (lists) => recordsWith({ vehicle: [kart], engine: [engine], ...lists });
const namesOf = (items) => items.map(({ record }) => record.item);

it('takes records as one item whatever their letter case and spacing, the latest leading', () => {
  const latest = onEngine({ item: 'spark  PLUG', doneAt: at('13:00') });
  const records = garage({ serviceRecord: [onEngine({ item: 'Spark plug' }), latest] });

  expect(serviceItems(records, { kind: 'engine', id: engine.id })).toMatchObject([
    { record: latest },
  ]);
});

it('counts a kart’s item by that kart’s runs, whatever the engine', () => {
  const records = garage({
    serviceRecord: [onKart({ item: 'Chain', dueEveryHours: 1 })],
    run: [heat(), heat({ engineId: null }), heat({ vehicleId: aKart().id })],
  });

  expect(serviceItems(records, { kind: 'vehicle', id: kart.id })[0].usedMs).toBe(minutes(20));
});

it('lists the team’s items with an interval, most urgent first', () => {
  const records = garage({
    serviceRecord: [
      onKart({ item: 'Brake pads', dueEveryHours: 10 }),
      onKart({ item: 'Chain', dueEverySessions: 2 }),
      onKart({ item: 'Seat repair' }),
      onEngine({ item: 'Gear oil', dueEveryHours: 0.1 }),
    ],
    run: [heat(), heat()],
  });

  expect(namesOf(upcomingService(records))).toEqual(['Gear oil', 'Chain', 'Brake pads']);
});

it('leaves a retired kart’s items out of the team’s list', () => {
  const records = garage({
    vehicle: [{ ...kart, retired: true }],
    serviceRecord: [onKart({ dueEverySessions: 1 })],
    run: [heat()],
  });

  expect(upcomingService(records)).toEqual([]);
});

it('starts the same interval afresh when work is repeated', () => {
  const first = onEngine({ dueEverySessions: 1, notes: 'Size 53.96' });
  const second = repeatOf(first, randomUUID(), new Date(at('15:00')));

  expect(upcomingService(garage({ serviceRecord: [first, second], run: [heat()] }))).toMatchObject([
    { leftSessions: 1, record: { item: 'Piston', notes: '' } },
  ]);
});
