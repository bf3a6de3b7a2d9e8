import Papa from 'papaparse';
import { aNote } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { FAST_HEAT, importRun } from '../../../../test/paddock/recordings';
import { neverPause } from '../../../telemetry/pause';
import { bestComparableLap } from '../../sessions/referenceLap';
import { exportSession } from '../exportSession';

let paddock, owner, session;
beforeEach(async () => {
  paddock = await openPaddock();
  owner = paddock.owner;
  session = await importRun(paddock, owner, FAST_HEAT);
});

const exported = (kind, speedUnit = 'kmh') =>
  exportSession(kind, { ...owner.data, sessionId: session.id, speedUnit }, neverPause);

async function lapTable(speedUnit) {
  const { bytes } = await exported('lapTable', speedUnit);
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse(new TextDecoder().decode(bytes), options).data;
}

function loseFilesAndInternet() {
  owner.phone.stored.files.clear();
  owner.phone.setOnline(false);
}

it('lists each lap with its time, gap and validity', async () => {
  expect(await lapTable()).toMatchObject([
    { Type: 'Out-lap', 'Gap to best (s)': null, Valid: 'No' },
    { Lap: 1, 'Lap time (s)': 52.9, 'Gap to best (s)': 0.59, Valid: 'Yes' },
    { Lap: 2, 'Lap time (s)': 52.31, 'Gap to best (s)': 0, Valid: 'Yes' },
    { Type: 'In-lap', 'Gap to best (s)': null, Valid: 'No' },
  ]);
});

it('gives the lap table’s speeds in the user’s unit', async () => {
  const [[, inKmh], [, inMph]] = [await lapTable('kmh'), await lapTable('mph')];

  expect(inKmh['Top speed (km/h)'] / inMph['Top speed (mph)']).toBeCloseTo(1.609, 2);
});

it('keeps a name or note that starts with "=" as text', async () => {
  const lapId = bestComparableLap(owner.records, session).id;
  await owner.save('driver', { ...paddock.driver, name: '=1+1' });
  await owner.save('note', aNote({ sessionId: session.id, lapId, text: '=A1, "late"' }));
  await owner.save('note', aNote({ sessionId: session.id, text: '-2 teeth' }));

  expect((await lapTable())[2]).toMatchObject({
    Driver: "'=1+1",
    'Lap notes': `'=A1, "late"`,
    'Session notes': "'-2 teeth",
  });
});

it('gives the lap times offline when the samples aren’t on the phone', async () => {
  loseFilesAndInternet();

  expect((await lapTable())[2]).toMatchObject({ 'Lap time (s)': 52.31, 'Top speed (km/h)': null });
});

it('says that samples which aren’t on the phone need the internet', async () => {
  loseFilesAndInternet();

  await expect(exported('samples')).rejects.toThrow('Connect to the internet');
});

it('gives the original file back unchanged, under its own name', async () => {
  const { name, bytes } = await exported('original');

  expect(name).toBe(FAST_HEAT.name);
  expect(Buffer.compare(bytes, FAST_HEAT.bytes)).toBe(0);
});
