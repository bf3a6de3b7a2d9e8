import { aDriver } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { MINUTE_MS, openPaddock, PASSWORD } from '../../../../test/paddock/openPaddock';
import { loseReply } from '../../../../test/paddock/requests';
import { until } from '../../../../test/until';
import { confirmReset, requestReset } from '../../api/accountCalls';
import { createTransport } from '../../api/transport';

const NEW_PASSWORD = 'another password';
const NEXT_USER = { email: 'next@example.com', password: PASSWORD, displayName: 'Next user' };

let paddock, owner;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
});

const mailedCode = () => paddock.api.sentMail.at(-1).text.match(/^[A-Z0-9]{8}$/m)[0];
const mailIsSent = () => new Promise(setImmediate);

async function resetPasswordElsewhere({ email }) {
  const transport = createTransport({ apiUrl: paddock.api.url, fetch: paddock.api.fetch });
  await requestReset(transport, { email }).then(mailIsSent);
  await confirmReset(transport, { email, code: mailedCode(), newPassword: NEW_PASSWORD });
}

describe('launching', () => {
  it('opens the current team with its records without a network', async () => {
    owner.phone.setOnline(false);

    await owner.restart();

    expect(owner.workspace.teams.state.getState().currentId).toBe(paddock.team.id);
    expect(owner.records.list('driver')).toEqual([paddock.driver]);
  });

  it('signs nobody in with tokens that outlived an uninstall', async () => {
    owner.phone.stored.values.clear();

    await owner.restart();

    expect(owner.account.state.getState().status).toBe('signedOut');
    expect(owner.phone.stored.secrets.size).toBe(0);
  });

  it('stays signed in when the reply to a renewal was lost before a restart', async () => {
    paddock.nowMs += 60 * MINUTE_MS;
    owner.intercept(/refresh/, loseReply);
    await expect(owner.sync()).rejects.toMatchObject({ kind: 'offline' });
    owner.stopIntercepting();

    await owner.restart();

    await expect(owner.sync()).resolves.toBeUndefined();
  });
});

describe('signing in', () => {
  beforeEach(() => owner.account.signOut());

  it('knows the user’s teams at once, with none chosen', async () => {
    const { teams } = await owner.account.signIn({ email: owner.email, password: PASSWORD });

    expect(teams.state.getState()).toMatchObject({
      list: [{ name: 'Blue Kart' }],
      currentId: null,
    });
  });

  it('gives the crash reporter the user’s id only while signed in', async () => {
    expect(owner.phone.crashUserId).toBeNull();

    const { user } = await owner.account.signIn({ email: owner.email, password: PASSWORD });

    expect(owner.phone.crashUserId).toBe(user.id);
  });

  it('signs in with a confirmed password reset', async () => {
    const { account, email } = owner;
    await account.requestReset({ email }).then(mailIsSent);

    await account.confirmReset({ email, code: mailedCode(), newPassword: NEW_PASSWORD });

    expect(owner.workspace.user.email).toBe(email);
  });
});

describe('signing out', () => {
  it('leaves nothing on the phone, also offline', async () => {
    await importHeat(owner, paddock.aHeat());
    owner.phone.setOnline(false);

    await owner.account.signOut();

    expect(owner.phone.stored).toEqual({ values: new Map(), secrets: new Map(), files: new Map() });
  });

  it('lets a sync that was under way store nothing afterwards', async () => {
    await owner.save('driver', aDriver());
    owner.intercept(/changes/, (sendOn) => sendOn().finally(owner.account.signOut));

    await expect(owner.sync()).rejects.toMatchObject({ kind: 'signedOut' });

    expect(owner.phone.stored.values).toEqual(new Map());
  });

  it('lets an upload that was under way store nothing afterwards', async () => {
    const { laps } = await importHeat(owner, paddock.aHeat());
    const lastFile = new RegExp(laps[0].sampleKey);
    owner.intercept(lastFile, (sendOn) => sendOn().finally(owner.account.signOut));

    await expect(owner.sync()).rejects.toMatchObject({ kind: 'signedOut' });
    await until(owner.account.state, ({ status }) => status === 'signedOut');

    expect(owner.phone.stored).toEqual({ values: new Map(), secrets: new Map(), files: new Map() });
  });

  it('wipes the phone when the account is deleted', async () => {
    const coach = await paddock.join('coach');

    await coach.account.deleteAccount();

    expect(coach.phone.stored.values).toEqual(new Map());
  });

  it('keeps everything when the server refuses to delete an owner’s account', async () => {
    await expect(owner.account.deleteAccount()).rejects.toMatchObject({ kind: 'refused' });

    expect(owner.records.list('driver')).toEqual([paddock.driver]);
  });
});

describe('a sign-in that the server has ended', () => {
  let unsent;
  beforeEach(async () => {
    unsent = await owner.save('driver', aDriver());
    await resetPasswordElsewhere(owner);
    await owner.sync().catch(() => {});
  });

  it('closes the workspace, and says that the sign-in has ended', () => {
    expect(owner.account.state.getState()).toEqual({ status: 'ended', workspace: null });
  });

  it('sends the queue once the same user has signed in again', async () => {
    await owner.account.signIn({ email: owner.email, password: NEW_PASSWORD });
    await owner.sync();

    const coach = await paddock.join('coach');
    expect(coach.records.get('driver', unsent.id)).toEqual(unsent);
  });

  it('shows another user nothing of the last', async () => {
    const { teams, sync } = await owner.account.signUp(NEXT_USER);

    expect(teams.allData()).toEqual([]);
    expect(sync.status.getState()).toMatchObject({ waitingCount: 0, lastSyncAt: null });
  });
});
