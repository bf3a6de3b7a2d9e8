import { aKart, aSession, aSetup, someEquipment } from '../../../../test/builders';
import { recordsWith } from '../../../../test/recordsWith';
import { setupHistory, setupToCopy } from '../setupHistory';
import { setupInForce } from '../setupVersions';
import { at } from './times';

const { id: vehicleId } = aKart();
// The morning's version was saved offline, and reached the server last.
const morning = aSetup({ vehicleId, version: 2, createdAt: at('09:00') });
const noon = aSetup({ vehicleId, version: 1, createdAt: at('12:00') });
const session = aSession({ vehicleId, setupId: morning.id });
const records = recordsWith({ setup: [noon, morning], session: [session] });

it('makes the version that was saved last the current one, whatever its number', () => {
  expect(setupHistory(records, vehicleId)).toMatchObject([
    { setup: noon, isCurrent: true, previous: morning },
    { setup: morning, isCurrent: false, previous: null },
  ]);
});

it('gives each version the sessions that ran it', () => {
  expect(setupHistory(records, vehicleId).map(({ sessions }) => sessions)).toEqual([[], [session]]);
});

it.each([
  ['08:00', morning],
  ['11:59', morning],
  ['12:00', noon],
])('finds the version for a run at %s', (clock, setup) => {
  expect(setupInForce(records, vehicleId, at(clock))).toEqual(setup);
});

it('starts a new version from the current one', () => {
  expect(setupToCopy(records, vehicleId, null)).toEqual(noon);
});

it('starts a new version from an older one when that is named', () => {
  expect(setupToCopy(records, vehicleId, morning.id)).toEqual(morning);
});

it('doesn’t carry a deleted tyre set into a new version', () => {
  const setup = aSetup({ vehicleId, tyreSetId: someEquipment().id });

  expect(setupToCopy(recordsWith({ setup: [setup] }), vehicleId, null).tyreSetId).toBeNull();
});
