import { launchOnTab, openTab, press } from '../../test/app';
import { aSession, aSetup, anEngine } from '../../test/builders';
import { startTeamWithKart } from '../../test/startTeam';

/** A team with "Kart 1", its first setup, and an "X30" that read 10 hours before any run. */
export async function startGarage() {
  const team = await startTeamWithKart();
  const { driver, kart } = team;
  const engine = await team.add('engine', anEngine({ hours: 10 }));
  const settings = { tyrePressureFrontBar: 0.7, tyrePressureRearBar: 0.72, gearing: '11/80' };
  const setup = await team.add('setup', aSetup({ vehicleId: kart.id, ...settings }));

  return {
    ...team,
    engine,
    setup,

    /** Half an hour on the kart and the engine, the day after the builders' records. */
    async addSession(fields) {
      const ids = {
        driverId: driver.id,
        vehicleId: kart.id,
        engineId: engine.id,
        setupId: setup.id,
      };
      const session = aSession({
        ...ids,
        startedAt: '2026-06-15T10:00:00Z',
        durationMs: 1_800_000,
        ...fields,
      });
      await team.owner.teams.dataOf(team.id).files.store(session.rawKey, new Uint8Array(1));
      return team.add('session', session);
    },

    onServer: async (kind) => (await team.records()).list(kind),

    /** Starts the app on a phone of this role, goes to the Garage, and gives the phone. */
    async openAs(role) {
      return launchOnTab(await team.phoneOf(role), 'Garage');
    },
  };
}

export async function openPage(name, tab) {
  await press(name);
  await openTab(tab);
}
