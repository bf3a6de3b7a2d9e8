import { writeXrz } from '../../dev/formatWriters/writeXrz';
import { simulateRun } from '../../dev/simulator/simulateRun';
import { launchOnTab, press } from '../../test/app';
import { aSetup } from '../../test/builders';
import { startTeamWithKart } from '../../test/startTeam';

/** A team with one driver and kart. `drive` takes the simulator's options and gives the session. */
export async function teamAtTheTrack(kartFields = {}) {
  const team = await startTeamWithKart(kartFields);
  await team.add('setup', aSetup({ vehicleId: team.kart.id, gearing: '11/82' }));

  const drive = (run) => team.importRun({ name: 'run.xrz', bytes: writeXrz(simulateRun(run)) });
  return { ...team, drive };
}

/** Lap 1 is too slow to be valid, and lap 3 is the best. */
export async function teamWithSession(kartFields = {}) {
  const team = await teamAtTheTrack(kartFields);
  const session = await team.drive({ lapTimesMs: [56_480, 52_900, 52_310, 52_570] });
  return { team, session };
}

/** Starts the app, and opens the session with this best lap. */
export async function openSession(phone, bestLap = /52\.310/) {
  await launchOnTab(phone, 'Sessions');
  await press(bestLap);
  return phone;
}

export async function setOwnerPreferences({ owner }, preferences) {
  await owner.personal.save([
    { kind: 'preferences', record: { id: owner.user.id, ...preferences } },
  ]);
  await owner.sync.flush();
}
