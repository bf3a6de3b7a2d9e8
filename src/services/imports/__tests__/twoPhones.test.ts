import { importFile } from '../../../../dev/demo/importFile';
import { SIMULATED_CIRCUIT_ID } from '../../../../dev/simulator/track';
import { lapIdOf } from '../../../../domain/ids';
import { aDriver, aKart, aNote } from '../../../../test/builders';
import { startTeam } from '../../../../test/startTeam';
import { createAccount } from '../../account/account';
import { HEAT } from './importing';

it('makes one session, with both notes, of a run that two offline phones import', async () => {
  const team = await startTeam();
  const assignment = {
    driverId: (await team.add('driver', aDriver())).id,
    vehicleId: (await team.add('vehicle', aKart())).id,
    circuitId: SIMULATED_CIRCUIT_ID,
  };
  const tablet = await createAccount((await team.phoneOf('owner')).services).restore();
  async function importAndNote(workspace, text) {
    const sessionId = await importFile(workspace, team.id, HEAT, assignment);
    const record = aNote({ sessionId, lapId: lapIdOf(sessionId, 1), text });
    await workspace.teams.dataOf(team.id).book.save([{ kind: 'note', record }]);
  }

  await importAndNote(team.owner, 'From the phone');
  await importAndNote(tablet, 'From the tablet');
  await tablet.sync.flush();

  const records = await team.records();
  expect(records.list('session')).toHaveLength(1);
  expect(
    records
      .list('note')
      .map(({ text }) => text)
      .sort(),
  ).toEqual(['From the phone', 'From the tablet']);
  expect(team.owner.sync.status.getState().waitingCount).toBe(0);
});
