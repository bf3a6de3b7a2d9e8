import { aNote, aSetup } from '../../../../test/builders';
import {
  accepted,
  client,
  PASSWORD,
  refusal,
  signInAgain,
  signUp,
} from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, feedAt } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { addMember, createTeam } from '../../../../test/server/team';

const NEW_PASSWORD = 'another password';

describeContract((api) => {
  const signIn = ({ email }, password) => client(api).post('/auth/login', { email, password });
  const changePassword = (user, currentPassword = PASSWORD) =>
    user.post('/auth/password', { currentPassword, newPassword: NEW_PASSWORD });

  it('takes only the new password after a change', async () => {
    const user = await signUp(api);

    expect(await changePassword(user)).toEqual({ status: 204 });

    expect((await signIn(user, PASSWORD)).status).toBe(401);
    expect((await signIn(user, NEW_PASSWORD)).status).toBe(200);
  });

  it('keeps this sign-in and ends the others at once when the password changes', async () => {
    const phone = await signUp(api);
    const { get, post, refreshToken } = await signInAgain(phone);

    await changePassword(phone);

    expect((await phone.get('/teams')).status).toBe(200);
    expect(await get('/teams')).toEqual(refusal(401));
    expect(await post('/auth/refresh', { refreshToken })).toEqual(refusal(401));
  });

  it('names the field when the current password is wrong', async () => {
    const user = await signUp(api);

    expect(await changePassword(user, 'wrong')).toEqual(refusal(403, 'currentPassword'));
  });

  it('deletes an account that has personal records, and its sign-ins', async () => {
    const user = await signUp(api);
    await feedAt(user, '/account').save([create('preferences', { id: user.id })]);

    expect(await user.delete('/account')).toEqual({ status: 204 });

    expect(await user.get('/teams')).toEqual(refusal(401));
    expect(await signIn(user, PASSWORD)).toEqual(refusal(401));
  });

  it('keeps an owner’s account, and names the team', async () => {
    const owner = await createTeam(await signUp(api), 'Blue Kart');

    const { status, body } = await owner.delete('/account');

    expect(status).toBe(409);
    expect(body.message).toContain('Blue Kart');
  });

  it('deletes the account of an owner who has transferred the team', async () => {
    const owner = await createTeam(await signUp(api));
    const coach = await addMember(owner, 'coach');
    await owner.post(`${owner.teamPath}/owner`, { userId: coach.id });

    expect(await owner.delete('/account')).toEqual({ status: 204 });
  });

  it('leaves the notes and setups of deleted accounts with the team', async () => {
    const owner = await createTeam(await signUp(api));
    const { session, vehicle } = await fillTeam(owner);
    const coach = await addMember(owner, 'coach');
    const mechanic = await addMember(owner, 'mechanic');
    await coach.save([create('note', aNote({ sessionId: session.id }))]);
    await mechanic.save([create('setup', aSetup({ vehicleId: vehicle.id }))]);

    accepted(await coach.delete('/account'));
    accepted(await mechanic.delete('/account'));

    expect((await owner.readTeam()).members).toHaveLength(1);
    expect((await owner.list('note')).map((note) => note.authorName)).toContain('Team coach');
    expect((await owner.list('setup')).map((setup) => setup.createdByName)).toContain(
      'Team mechanic',
    );
  });
});
