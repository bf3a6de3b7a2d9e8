import { randomUUID } from 'node:crypto';
import { createInjectedApi } from '../../dev/memoryApi/injectedApi';
import { createAccount } from '../../src/services/account/account';
import { changeMember, createTeam, joinTeam } from '../../src/services/api/teamCalls';
import { aDriver, aKart, aLap, aSession, aSetup } from '../builders';
import { createPhone } from '../phone';

export const PASSWORD = 'a long password';
export const MINUTE_MS = 60_000;

/** A user with a phone. Nothing syncs until the test says so. */
async function signUpMember(paddock, displayName) {
  const phone = createPhone(paddock.api);
  phone.fetch = paddock.api.fetch;
  const email = `${randomUUID()}@example.com`;
  const launch = () => createAccount(phone.services, () => paddock.nowMs + member.clockErrorMs);

  const member = {
    phone,
    email,
    clockErrorMs: 0,
    account: launch(),
    get workspace() {
      return member.account.state.getState().workspace;
    },
    get data() {
      return member.workspace.teams.dataOf(paddock.team.id);
    },
    get records() {
      return member.data.book.records();
    },
    get receipts() {
      return member.data.book.state.getState().receipts;
    },
    get status() {
      return member.workspace.sync.status.getState();
    },
    get notices() {
      return member.workspace.notices.state.getState().map(({ message }) => message);
    },
    save: (kind, record) => member.data.book.save([{ kind, record }]).then(() => record),
    remove: (kind, { id }) => member.data.book.remove({ kind, id }),
    sync: () => member.workspace.sync.flush(),
    async restart() {
      await member.account.close();
      member.account = launch();
      await member.account.restore();
    },
    /** Hands requests whose URL matches to `answer`, with a function that sends them on. */
    intercept(pattern, answer) {
      phone.fetch = async (url, init) => {
        const sendOn = () => paddock.api.fetch(url, init);
        return pattern.test(url) ? answer(sendOn, init) : sendOn();
      };
    },
    stopIntercepting: () => void (phone.fetch = paddock.api.fetch),
  };
  await member.account.signUp({ email, password: PASSWORD, displayName });
  return member;
}

/** An in-memory server with one team, which has an owner, a driver, a kart and its setup. */
export async function openPaddock() {
  const paddock = { nowMs: Date.parse('2026-06-14T12:00:00Z') };
  paddock.api = await createInjectedApi({ now: () => new Date(paddock.nowMs) });
  const owner = await signUpMember(paddock, 'Team owner');
  const { api, teams } = owner.workspace;
  paddock.team = await createTeam(api, { name: 'Blue Kart' }).then(teams.enter);

  const driver = await owner.save('driver', aDriver());
  const kart = await owner.save('vehicle', aKart());
  const setup = await owner.save('setup', aSetup({ vehicleId: kart.id }));
  await owner.sync();

  return Object.assign(paddock, {
    owner,
    driver,
    kart,
    setup,
    async join(role) {
      const member = await signUpMember(paddock, `Team ${role}`);
      const { inviteCode } = paddock.team;
      await joinTeam(member.workspace.api, { inviteCode, role }).then(member.workspace.teams.enter);
      await member.sync();
      return member;
    },
    changeRole: ({ workspace }, role) =>
      changeMember(owner.workspace.api, paddock.team.id, { userId: workspace.user.id, role }),
    /** A session of this team with its laps, not yet saved. */
    aHeat({ lapTimesMs = [52_310], ...fields } = {}) {
      const ids = { driverId: driver.id, vehicleId: kart.id, setupId: setup.id };
      const session = aSession({ ...ids, ...fields });
      const laps = lapTimesMs.map((timeMs, index) =>
        aLap({ sessionId: session.id, number: index + 1, timeMs, sampleKey: randomUUID() }),
      );
      return { session, laps };
    },
  });
}
