import { screen, waitFor } from '@testing-library/react-native';
import { writePlainCsv } from '../../dev/formatWriters/writePlainCsv';
import { simulateRun } from '../../dev/simulator/simulateRun';
import { simulatedLoop } from '../../dev/simulator/track';
import { MAX_FILE_BYTES } from '../../domain/files';
import { choose, launch, press, type } from '../../test/app';
import { aKart, aSetup } from '../../test/builders';
import { startTeam, startTeamWithKart } from '../../test/startTeam';

const aRun = (options) => simulateRun({ lapTimesMs: [53_000, 52_310], ...options });
const asFile = (recording) => ({ name: 'heat.csv', bytes: writePlainCsv(recording) });
const HEAT = asFile(aRun());
const LETTER = { name: 'letter.txt', bytes: new TextEncoder().encode('See you at the track.') };

async function pickFiles(phone, ...files) {
  phone.filesToPick = files;
  await launch(phone);
  await press('Import');
  await press('Import from files');
}

it('lets a new team add its driver and kart on the spot', async () => {
  const team = await startTeam();
  await pickFiles(await team.phoneOf('owner'), HEAT);

  await press(/^Driver: /);
  await press('Add a driver');
  await type('Name', 'Junior driver');
  await press('Add driver');
  await press(/^Kart: /);
  await press('Add a kart');
  await type('Name', 'Kart 1');
  await press('Add kart');
  await press('Import 1 run');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

describe('in a team with one driver and one kart', () => {
  let team, driver, kart, phone;
  beforeEach(async () => {
    team = await startTeamWithKart();
    ({ driver, kart } = team);
    phone = await team.phoneOf('mechanic');
  });

  it('a mechanic is told who can add a driver', async () => {
    await pickFiles(phone, HEAT);

    await press(/^Driver: /);

    expect(screen.getByText('Only the team’s owner can add a driver.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a driver' })).toBeNull();
  });

  it('the circuit is filled in from the file’s GPS', async () => {
    await pickFiles(phone, HEAT);

    expect(await screen.findByRole('button', { name: /^Circuit: .*7 Laghi/ })).toBeOnTheScreen();
  });

  it('a file without a date asks for one', async () => {
    await pickFiles(phone, asFile({ ...aRun(), startedAt: null }));
    await press('Import 1 run');

    await press('Enter date');
    await press('Save date');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  it('a run at an unlisted track makes its circuit', async () => {
    const loop = simulatedLoop().map(([lat, lon]) => [lat, lon - 30]);
    await pickFiles(phone, asFile(aRun({ loop })));
    await press('Import 1 run');

    await press('Add this circuit');
    await type('Name', 'Club track');
    await press('Save circuit');

    await screen.findByText('Ready');
    expect(screen.getByRole('button', { name: 'heat.csv' })).toHaveTextContent(/Club track/);
  });

  it('an oversized file is refused, and the others go on', async () => {
    await pickFiles(phone, { ...LETTER, size: MAX_FILE_BYTES + 1 }, HEAT);

    await screen.findByText('This file is larger than the 25 MB limit.');
    await press('OK');

    expect(await screen.findByRole('checkbox', { name: 'heat.csv' })).toBeChecked();
  });

  it('a file that can’t be read can be exported', async () => {
    await pickFiles(phone, LETTER);
    await screen.findByText(/This file isn’t a recording/);

    await press('More for letter.txt');
    await press('Export file');

    await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ name: 'letter.txt' }]));
  });

  it('a file that can’t be read can be discarded', async () => {
    await pickFiles(phone, LETTER);

    await press('Discard');
    await press('Discard import');

    expect(await screen.findByText('No files chosen')).toBeOnTheScreen();
  });

  it('a recording that launches the app opens in Import', async () => {
    phone.openFile(HEAT);

    await launch(phone);

    expect(await screen.findByRole('checkbox', { name: 'heat.csv' })).toBeChecked();
  });

  it('a coach who opens a recording is told who can import it', async () => {
    const coachPhone = await team.phoneOf('coach');
    await launch(coachPhone);

    coachPhone.openFile(HEAT);

    expect(await screen.findByText(/Only the team’s owner or a mechanic/)).toBeOnTheScreen();
  });

  it('a session that is moved to another kart takes that kart’s setup', async () => {
    const { id } = await team.importRun(HEAT, { driverId: driver.id, vehicleId: kart.id });
    const spare = await team.add('vehicle', aKart({ name: 'Spare kart' }));
    const setup = await team.add('setup', aSetup({ vehicleId: spare.id }));
    await launch(phone);
    await press(/^Latest run/);
    await press('Details', 'tab');
    await press('Correct session');

    await choose('Kart', 'Spare kart');
    await press('Save changes');

    await waitFor(async () => {
      const session = (await team.records()).get('session', id);
      expect(session).toMatchObject({ vehicleId: spare.id, setupId: setup.id });
    });
  });
});
