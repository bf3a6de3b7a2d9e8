import { aDriver } from '../../../../test/builders';
import { openPaddock, PASSWORD } from '../../../../test/paddock/openPaddock';
import { loseRequest } from '../../../../test/paddock/requests';

describe('a first sync that broke off after one page', () => {
  let owner;
  beforeEach(async () => {
    ({ owner } = await openPaddock());
    const drivers = Array.from({ length: 1000 }, () => ({ kind: 'driver', record: aDriver() }));
    await owner.data.book.save(drivers);
    await owner.sync();
    await owner.account.signOut();
    await owner.account.signIn({ email: owner.email, password: PASSWORD });
    owner.intercept(/changes\?after=[1-9]/, loseRequest);
    await owner.sync().catch(owner.stopIntercepting);
  });

  it('does not pass for the team’s records', () => {
    expect(owner.data.book.isBlank()).toBe(true);
  });

  it('does not pass for them after a restart either', async () => {
    await owner.restart();

    expect(owner.data.book.isBlank()).toBe(true);
  });

  it('goes on from that page', async () => {
    owner.intercept(/teams.*changes\?after=0/, loseRequest);

    await owner.sync();

    expect(owner.data.book.isBlank()).toBe(false);
    expect(owner.records.list('driver')).toHaveLength(1001);
  });
});
