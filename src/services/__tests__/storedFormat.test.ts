import { createPhone } from '../../../test/phone';
import { createAccount } from '../account/account';
import stored from './phone-v1.json';

const FILE_BYTES = Uint8Array.of(1, 2, 3);

// The fixture is what a released app has left on phones. Never regenerate it.
describe('a phone that stored its data in format 1', () => {
  let workspace, team;
  beforeEach(async () => {
    const phone = createPhone({ url: 'http://api.invalid' });
    for (const place of ['secrets', 'values']) {
      for (const [key, value] of Object.entries(stored[place]))
        phone.stored[place].set(key, JSON.stringify(value));
    }
    for (const path of stored.files) phone.stored.files.set(path, FILE_BYTES);
    phone.setOnline(false);

    workspace = await createAccount(phone.services).restore();
    team = workspace.teams.dataOf(workspace.teams.state.getState().currentId);
  });

  it('opens its synced, handed-over and queued sessions', () => {
    const records = team.book.records();

    const sessions = records
      .list('session')
      .map(({ id, fileName }) => [
        fileName,
        records.isLocalCopy('session', id),
        records.isPending('session', id),
      ]);

    expect(sessions).toEqual([
      ['synced.xrk', false, false],
      ['handed-over.xrk', true, false],
      ['queued.xrk', false, true],
    ]);
  });

  it('opens its queue in order', () => {
    expect(team.book.queue()).toMatchObject([
      { writes: [{ kind: 'session' }, { kind: 'lap' }, { kind: 'run' }], uploadedCount: 0 },
      { writes: [{ record: { text: 'Brake later into turn 4' } }] },
    ]);
  });

  it('opens its import receipts', () => {
    expect(team.book.state.getState().receipts).toMatchObject([{ outcome: 'applied' }]);
  });

  it('opens its settings', () => {
    expect(workspace.personal.records().list('preferences')).toMatchObject([{ speedUnit: 'mph' }]);
  });

  it('finds its files', async () => {
    const [{ rawKey }] = team.book.records().list('session');

    expect(await team.files.read(rawKey)).toEqual(FILE_BYTES);
  });
});
