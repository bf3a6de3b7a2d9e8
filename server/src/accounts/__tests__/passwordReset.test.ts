import {
  accepted,
  anEmail,
  client,
  PASSWORD,
  refusal,
  signedInWith,
  signUp,
  statusesOf,
} from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';

const newPassword = 'another password';

describeContract((api) => {
  const visitor = client(api);
  let user;
  let code;

  async function askForCode({ email }) {
    accepted(await visitor.post('/auth/reset', { email }));
    return api.sentMail.findLast(({ to }) => to === email).text.match(/^[A-Z0-9]{8}$/m)[0];
  }
  const confirm = (typedCode, email = user.email) =>
    visitor.post('/auth/reset/confirm', { email, code: typedCode, newPassword });

  beforeEach(async () => {
    user = await signUp(api);
    code = await askForCode(user);
  });

  it('sets the password and signs in, whatever the letter case of the code', async () => {
    const signedIn = signedInWith(api, accepted(await confirm(` ${code.toLowerCase()} `)));

    const signIn = await visitor.post('/auth/login', { email: user.email, password: newPassword });
    expect(signIn.status).toBe(200);
    expect((await signedIn.get('/teams')).status).toBe(200);
  });

  it('ends the earlier sign-ins', async () => {
    await confirm(code);

    expect(await user.get('/teams')).toEqual(refusal(401));
  });

  it('takes a code once, also when it is sent twice at the same time', async () => {
    const answers = await Promise.all([confirm(code), confirm(code)]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 30 minutes', async () => {
    api.passMinutes(30);

    expect(await confirm(code)).toEqual(refusal(400, 'code'));
  });

  it('takes the right code after four wrong ones', async () => {
    await statusesOf(4, () => confirm('WRONG'));

    expect((await confirm(code)).status).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    await statusesOf(5, () => confirm('WRONG'));

    expect(await confirm(code)).toEqual(refusal(400, 'code'));
  });

  it('refuses a code once a newer one is sent', async () => {
    await askForCode(user);

    expect(await confirm(code)).toEqual(refusal(400, 'code'));
  });

  it('refuses a code once the password has been changed', async () => {
    accepted(await user.post('/auth/password', { currentPassword: PASSWORD, newPassword }));

    expect(await confirm(code)).toEqual(refusal(400, 'code'));
  });

  it('refuses another user’s code', async () => {
    const otherCode = await askForCode(await signUp(api));

    expect(await confirm(otherCode)).toEqual(refusal(400, 'code'));
  });

  it('answers the same for an unknown address, and mails nothing', async () => {
    const email = anEmail();

    expect(await visitor.post('/auth/reset', { email })).toEqual({ status: 204 });
    expect(await confirm('WRONG', email)).toEqual(await confirm('WRONG'));
    expect(api.sentMail.map(({ to }) => to)).not.toContain(email);
  });
});
