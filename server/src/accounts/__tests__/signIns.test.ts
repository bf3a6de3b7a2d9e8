import {
  accepted,
  anEmail,
  client,
  PASSWORD,
  refusal,
  signedInWith,
  signInAgain,
  signUp,
} from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';

describeContract((api) => {
  const visitor = client(api);
  const refresh = ({ refreshToken }) => visitor.post('/auth/refresh', { refreshToken });

  it('answers a sign-up with two tokens and the user, and nothing else', async () => {
    const user = { email: anEmail(), displayName: 'Team coach' };

    const { body } = await visitor.post('/auth/signup', { ...user, password: PASSWORD });

    const text = expect.any(String);
    expect(body).toEqual({ token: text, refreshToken: text, user: { id: text, ...user } });
  });

  it('refuses a second account for an address in another letter case', async () => {
    const { email } = await signUp(api);
    const form = { email: email.toUpperCase(), password: PASSWORD, displayName: 'Team coach' };

    expect(await visitor.post('/auth/signup', form)).toEqual(refusal(409, 'email'));
  });

  it.each([
    ['email', 'nobody'],
    ['email', 'a\0b@example.com'],
    ['email', 'a@example.com\r\nBcc: b@example.com'],
    ['password', '1234567'],
    ['password', 12345678],
    ['displayName', '   '],
    ['displayName', 'half a pair \ud83d'],
  ])('refuses a sign-up whose %s is %j', async (field, value) => {
    const form = { email: anEmail(), password: PASSWORD, displayName: 'Coach', [field]: value };

    expect(await visitor.post('/auth/signup', form)).toEqual(refusal(400, field));
  });

  it('signs in whatever the letter case and outer spaces of the address', async () => {
    const { email, user } = await signUp(api);

    const again = await signInAgain({ api, email: ` ${email.toUpperCase()} ` });

    expect(again.user).toEqual(user);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await signUp(api);

    const wrong = await visitor.post('/auth/login', { email, password: 'wrong' });
    const unknown = await visitor.post('/auth/login', { email: anEmail(), password: 'wrong' });

    expect(wrong).toEqual(refusal(401));
    expect(unknown).toEqual(wrong);
  });

  it('lets an access token expire after 15 minutes', async () => {
    const user = await signUp(api);

    api.passMinutes(14);
    expect((await user.get('/teams')).status).toBe(200);
    api.passMinutes(2);
    expect((await user.get('/teams')).status).toBe(401);
  });

  it('refuses an access token that has no signature', async () => {
    const user = await signUp(api);
    const header = Buffer.from('{"alg":"none"}').toString('base64url');
    const token = `${header}.${user.token.split('.')[1]}.`;

    expect(await signedInWith(api, { token }).get('/teams')).toEqual(refusal(401));
  });

  it('gives working tokens to a phone that was offline for a year', async () => {
    const user = await signUp(api);
    api.passMinutes(365 * 24 * 60);

    const refreshed = signedInWith(api, accepted(await refresh(user)));

    expect(refreshed.refreshToken).not.toBe(user.refreshToken);
    expect((await refreshed.get('/teams')).status).toBe(200);
  });

  it('repeats a refresh whose reply was lost', async () => {
    const user = await signUp(api);
    const lost = accepted(await refresh(user));

    expect(accepted(await refresh(user)).refreshToken).toBe(lost.refreshToken);
  });

  it('ends a refresh token once its successor is used', async () => {
    const user = await signUp(api);
    accepted(await refresh(accepted(await refresh(user))));

    expect(await refresh(user)).toEqual(refusal(401));
  });

  it('ends both tokens of the phone that signs out, and no other phone’s', async () => {
    const phone = await signUp(api);
    const tablet = await signInAgain(phone);

    await visitor.post('/auth/logout', { refreshToken: phone.refreshToken });

    expect(await phone.get('/teams')).toEqual(refusal(401));
    expect(await refresh(phone)).toEqual(refusal(401));
    expect((await tablet.get('/teams')).status).toBe(200);
  });
});
