import {
  anEmail,
  client,
  from,
  PASSWORD,
  signUp,
  statusesOf,
} from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { createTeam } from '../../../../test/server/team';

const PADDOCK = '203.0.113.7';
const thenLimited = (count, status) => [...Array(count).fill(status), 429];

describeContract((api) => {
  let user;
  const signIn = (address, password, { email } = user) =>
    from(api, address).post('/auth/login', { email, password });

  beforeEach(async () => {
    user = await signUp(api);
  });

  it('stops password guesses after ten wrong ones', async () => {
    expect(await statusesOf(11, () => signIn(PADDOCK, 'wrong'))).toEqual(thenLimited(10, 401));
  });

  it('refuses even the right password until 15 minutes have passed', async () => {
    await statusesOf(10, () => signIn(PADDOCK, 'wrong'));

    expect((await signIn(PADDOCK, PASSWORD)).status).toBe(429);
    api.passMinutes(15);
    expect((await signIn(PADDOCK, PASSWORD)).status).toBe(200);
  });

  it('checks no more guesses when they come in parallel', async () => {
    const answers = await Promise.all(Array.from({ length: 40 }, () => signIn(PADDOCK, 'wrong')));

    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('stops guesses at one account that each come from another address', async () => {
    const statuses = await statusesOf(16, (index) => signIn(`203.0.113.${index}`, 'wrong'));

    expect(statuses).toEqual(thenLimited(15, 401));
  });

  it('ignores what a guesser writes before the address that the proxy adds', async () => {
    const statuses = await statusesOf(11, (index) =>
      signIn(`192.0.2.${index}, ${PADDOCK}`, 'wrong'),
    );

    expect(statuses).toEqual(thenLimited(10, 401));
  });

  it('counts one IPv6 network as one address', async () => {
    const statuses = await statusesOf(11, (index) => signIn(`2001:db8::${index}`, 'wrong'));

    expect(statuses).toEqual(thenLimited(10, 401));
  });

  it('lets the rest of the paddock in while one person there keeps guessing', async () => {
    const neighbour = await signUp(api);
    await statusesOf(210, () => signIn(PADDOCK, 'wrong'));

    expect((await signIn(PADDOCK, PASSWORD, neighbour)).status).toBe(200);
  });

  it('lets a user in while someone elsewhere guesses at their password', async () => {
    await statusesOf(30, () => signIn('192.0.2.1', 'wrong'));

    expect((await signIn(PADDOCK, PASSWORD)).status).toBe(200);
  });

  it('stops one address that tries account after account', async () => {
    const statuses = await statusesOf(201, () => signIn(PADDOCK, 'wrong', { email: anEmail() }));

    expect(statuses).toEqual(thenLimited(200, 401));
  });

  it('doesn’t count right passwords', async () => {
    expect(await statusesOf(20, () => signIn(PADDOCK, PASSWORD))).toEqual(Array(20).fill(200));
  });

  it('stops guesses at the current password from a phone that is signed in', async () => {
    const guess = () =>
      user.post('/auth/password', { currentPassword: 'x', newPassword: PASSWORD });

    expect(await statusesOf(11, guess)).toEqual(thenLimited(10, 403));
  });

  it('stops guesses at a reset code', async () => {
    const form = { email: user.email, code: 'WRONG', newPassword: PASSWORD };
    const guess = () => client(api).post('/auth/reset/confirm', form);

    expect(await statusesOf(11, guess)).toEqual(thenLimited(10, 400));
  });

  it('stops a flood of reset mails, alike for a known and an unknown address', async () => {
    for (const email of [user.email, anEmail()]) {
      const ask = () => client(api).post('/auth/reset', { email });

      expect(await statusesOf(6, ask)).toEqual(thenLimited(5, 204));
    }
  });

  it('counts looking up an invite and joining as the same kind of guess', async () => {
    const form = { inviteCode: 'AAAAAAAA', role: 'coach' };
    const guess = (index) => user.post(index % 2 ? '/teams/join' : '/teams/invitation', form);

    expect(await statusesOf(11, guess)).toEqual(thenLimited(10, 404));
  });

  it('forgives no wrong invite codes for a right one', async () => {
    const { team } = await createTeam(user);
    const lookUp = (inviteCode) => user.post('/teams/invitation', { inviteCode });
    await statusesOf(9, () => lookUp('AAAAAAAA'));

    await lookUp(team.inviteCode);

    expect(await statusesOf(2, () => lookUp('AAAAAAAA'))).toEqual([404, 429]);
  });
});
