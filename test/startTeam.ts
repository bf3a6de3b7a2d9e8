import { importFile } from '../dev/demo/importFile';
import { startMemoryApi } from '../dev/memoryApi/startMemoryApi';
import { sampleFiles } from '../dev/sampleFiles';
import { SIMULATED_CIRCUIT_ID } from '../dev/simulator/track';
import { startHttpLogger } from '../dev/standIns/loggers/httpLogger';
import { nodeSockets } from '../dev/standIns/loggers/nodeSockets';
import { createAccount } from '../src/services/account/account';
import { createTeam, joinTeam } from '../src/services/api/teamCalls';
import { loggerAccess } from '../src/services/loggers/loggerAccess';
import { aDriver, aKart } from './builders';
import { createPhone } from './phone';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((stop) => stop())));

export const loginOf = (role) => ({
  email: `${role}@example.com`,
  password: 'late-apex-1',
  displayName: `Team ${role}`,
});

/** The in-memory API, until the test ends. */
export async function startApi() {
  const api = await startMemoryApi();
  running.push(api.close);
  return api;
}

/** A stand-in HTTP logger within this phone's reach, until the test ends. */
export async function startLogger(phone, files = sampleFiles(new Date())) {
  const logger = await startHttpLogger({ files });
  running.push(logger.stop);
  const defaultAddresses = { http: logger.address, mychron: logger.address };
  phone.loggers = loggerAccess({ fetch, sockets: nodeSockets, defaultAddresses });
  return logger;
}

/** "Blue Kart" on a server of its own. The scene is set from a phone of the owner's. */
export async function startTeam() {
  const api = await startApi();
  const owner = await createAccount(createPhone(api).services).signUp(loginOf('owner'));
  const team = await createTeam(owner.api, { name: 'Blue Kart' }).then(owner.teams.enter);
  const { book } = owner.teams.dataOf(team.id);

  return {
    ...team,
    api,
    owner,

    /** Saves a record, syncs, and gives the record back. */
    async add(kind, record) {
      await book.save([{ kind, record }]);
      await owner.sync.flush();
      return record;
    },

    /** Takes `{ driverId, vehicleId, engineId?, circuitId? }`, and gives the session. */
    async importRun(file, assignment) {
      const sessionId = await importFile(owner, team.id, file, {
        circuitId: SIMULATED_CIRCUIT_ID,
        ...assignment,
      });
      await owner.sync.flush();
      return book.records().get('session', sessionId);
    },

    /** What the server holds now. */
    async records() {
      await owner.sync.flush();
      return book.records();
    },

    /** A synced phone, signed in to the team with this role, whose app isn't running yet. */
    async phoneOf(role) {
      const phone = createPhone(api);
      const account = createAccount(phone.services);
      const member = await (role === 'owner' ? account.signIn : account.signUp)(loginOf(role));
      await member.teams.enter(
        role === 'owner' ? team : await joinTeam(member.api, { inviteCode: team.inviteCode, role }),
      );
      await member.sync.flush();
      await account.close();
      return phone;
    },
  };
}

/** The team with one driver and one kart, whose runs `importRun` imports unless told otherwise. */
export async function startTeamWithKart(kartFields = {}) {
  const team = await startTeam();
  const driver = await team.add('driver', aDriver());
  const kart = await team.add('vehicle', aKart(kartFields));
  const importRun = (file, assignment) =>
    team.importRun(file, { driverId: driver.id, vehicleId: kart.id, ...assignment });
  return { ...team, driver, kart, importRun };
}
