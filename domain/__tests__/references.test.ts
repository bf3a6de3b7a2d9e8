import { aDriver, aFileAsset, aLap, aSession } from '../../test/builders';
import { recordSchemas, TEAM_KINDS } from '../records/kinds';
import { linksOf, REFERENCES, storageKeyOf } from '../references';

const targetsOf = (kind, record) => linksOf({ kind, record }).map(({ target }) => target);

it('leaves out empty links and bundled circuits', () => {
  const session = aSession({ engineId: null, circuitId: 'osm-way-1' });

  expect(targetsOf('session', session)).toEqual([
    { kind: 'driver', id: session.driverId },
    { kind: 'vehicle', id: session.vehicleId },
    { kind: 'setup', id: session.setupId },
  ]);
});

it('links an attachment only to the kind that owns it', () => {
  const asset = aFileAsset({ ownerType: 'engine' });

  expect(targetsOf('fileAsset', asset)).toEqual([{ kind: 'engine', id: asset.ownerId }]);
});

it('names only fields that the records have', () => {
  expect(REFERENCES.filter(({ from, field }) => !recordSchemas[from].shape[field])).toEqual([]);
});

it('lists each kind after those that it points at', () => {
  const pointsAhead = ({ from, to }) => TEAM_KINDS.indexOf(to) >= TEAM_KINDS.indexOf(from);

  expect(REFERENCES.filter(pointsAhead)).toEqual([]);
});

it('finds the stored file of a record that has one', () => {
  const session = aSession();

  expect(storageKeyOf({ kind: 'session', record: session })).toBe(session.rawKey);
  expect(storageKeyOf({ kind: 'lap', record: aLap({ sampleKey: null }) })).toBeNull();
  expect(storageKeyOf({ kind: 'driver', record: aDriver() })).toBeNull();
});
