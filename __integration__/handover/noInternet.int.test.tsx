import { screen, waitFor } from '@testing-library/react-native';
import { writeXrz } from '../../dev/formatWriters/writeXrz';
import { simulateRun } from '../../dev/simulator/simulateRun';
import { launch, openTab, press, type } from '../../test/app';
import { startTeamWithKart } from '../../test/startTeam';
import { openSession } from '../session/sessionScene';

const NOTE = 'Brake later for the hairpin';

/** The best lap gives time away in one corner, and the other lap more in another. */
const losses = [
  { lap: 1, atM: 700, lossMs: 900 },
  { lap: 2, atM: 300, lossMs: 400 },
];
const HEAT = {
  name: 'heat.xrz',
  bytes: writeXrz(simulateRun({ lapTimesMs: [52_810, 52_310], losses })),
};

async function importAndHandOver(phone) {
  phone.filesToPick = [HEAT];
  await launch(phone);
  await press('Import');
  await press('Import from files');
  await press('Import 1 run');
  await screen.findByText('Waiting for internet');
  await press(/^heat\.xrz/);
  await press('Share session');
  await press('Hand over to a team-mate');
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  return phone.sharedFiles[0];
}

async function writeNote() {
  await openTab('Notes');
  await press('Add note');
  await type('Note', NOTE);
  await press('Save note');
  await screen.findByText('Pending');
}

async function goOnlineAndHearFromServer(phone) {
  const answered = [];
  phone.fetch = (url, init) => fetch(url, init).finally(() => answered.push(url));
  phone.setOnline(true);
  await waitFor(() => expect(answered).toContainEqual(expect.stringMatching(/teams\/.*changes/)));
}

it('takes a run from the mechanic to the coach with no server, and loses no note', async () => {
  const team = await startTeamWithKart();
  const [mechanic, coach] = [await team.phoneOf('mechanic'), await team.phoneOf('coach')];
  mechanic.setOnline(false);
  coach.setOnline(false);

  coach.openFile({ ...(await importAndHandOver(mechanic)), name: 'Shared file' });
  await launch(coach);
  expect(await screen.findAllByRole('button', { name: /^Turn \d+, / })).not.toHaveLength(0);
  await writeNote();

  await goOnlineAndHearFromServer(coach);
  expect((await team.records()).list('session')).toEqual([]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  mechanic.setOnline(true);
  await launch(mechanic);
  await waitFor(async () => expect((await team.records()).list('session')).toHaveLength(1));

  await openSession(coach);
  await openTab('Notes (1)');
  await screen.findByText(NOTE);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());

  const records = await team.records();
  const [session, ...others] = records.list('session');
  expect(others).toEqual([]);
  expect(records.list('note')).toMatchObject([{ sessionId: session.id, text: NOTE }]);
  expect([...mechanic.crashes, ...coach.crashes]).toEqual([]);
});
