import { accepted, refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { fillTeam } from '../../../../test/server/fullTeam';
import { addMember, createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;
  let newcomer;
  const join = (role, inviteCode = owner.team.inviteCode) =>
    newcomer.post('/teams/join', { inviteCode, role });

  beforeEach(async () => {
    owner = await createTeam(await signUp(api), 'Blue Kart');
    newcomer = await signUp(api, 'Newcomer');
  });

  it('makes the creator of a team its owner', () => {
    expect(owner.team).toEqual({
      id: expect.any(String),
      name: 'Blue Kart',
      ownerId: owner.id,
      role: 'owner',
      members: [{ userId: owner.id, displayName: 'Team owner', role: 'owner', driverId: null }],
      inviteCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
      inviteRoles: ['mechanic', 'coach', 'driver', 'parent'],
    });
  });

  it.each(['A', ' A ', 'A'.repeat(41), 'Blue\0Kart', null])('refuses the name %j', async (name) => {
    expect(await owner.post('/teams', { name })).toEqual(refusal(400, 'name'));
  });

  it('lists a user’s own teams by name', async () => {
    await createTeam(owner, 'Apex Racing');
    await createTeam(newcomer, 'Other team');

    const teams = accepted(await owner.get('/teams'));

    expect(teams.map(({ name }) => name)).toEqual(['Apex Racing', 'Blue Kart']);
  });

  it('renames a team and changes nothing else', async () => {
    await owner.patch(owner.teamPath, { name: 'Red Kart', inviteCode: 'AAAAAAAA' });

    expect(await owner.readTeam()).toEqual({ ...owner.team, name: 'Red Kart' });
  });

  it('deletes a team with its records and files', async () => {
    const coach = await addMember(owner, 'coach');
    const { driver } = await fillTeam(owner);
    await owner.patch(`${owner.teamPath}/members/${coach.id}`, { driverId: driver.id });

    expect(await owner.delete(owner.teamPath)).toEqual({ status: 204 });

    expect(await coach.get('/teams')).toEqual({ status: 200, body: [] });
    expect(await coach.get(`${owner.teamPath}/changes`)).toEqual(refusal(404));
    expect(api.countFilesOf(owner.team)).toBe(0);
  });

  it('says what an invite offers, without joining', async () => {
    await owner.put(`${owner.teamPath}/invite/roles`, { roles: ['parent', 'driver', 'parent'] });

    const { body } = await newcomer.post('/teams/invitation', owner.team);

    expect(body).toEqual({ teamName: 'Blue Kart', roles: ['driver', 'parent'] });
    expect((await owner.readTeam()).members).toHaveLength(1);
  });

  it('joins whatever the letter case and outer spaces of the code', async () => {
    const { body } = await join('coach', ` ${owner.team.inviteCode.toLowerCase()} `);

    expect(body).toMatchObject({ id: owner.team.id, role: 'coach' });
  });

  it('sends the invite code to the owner alone', async () => {
    expect((await join('mechanic')).body.inviteCode).toBeNull();
  });

  it('lets nobody join as owner', async () => {
    expect(await join('owner')).toEqual(refusal(400, 'role'));
  });

  it('refuses a role that the invite doesn’t offer', async () => {
    await owner.put(`${owner.teamPath}/invite/roles`, { roles: ['parent'] });

    expect(await join('mechanic')).toEqual(refusal(403, 'role'));
  });

  it('changes nothing when a member joins again', async () => {
    await join('parent');

    expect((await join('mechanic')).body.role).toBe('parent');
  });

  it('takes only the new code once the owner has replaced it', async () => {
    const { inviteCode } = accepted(await owner.post(`${owner.teamPath}/invite`));

    expect(await join('coach')).toEqual(refusal(404, 'inviteCode'));
    expect((await join('coach', inviteCode)).status).toBe(200);
  });
});
