import { aDriver, aKart } from '../../../../test/builders';
import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove } from '../../../../test/server/edits';
import { addMember, createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;
  let mechanic;
  const pathOf = (member) => `${owner.teamPath}/members/${member.id}`;
  const transferTo = ({ id }) => owner.post(`${owner.teamPath}/owner`, { userId: id });
  const readMechanic = async () => (await owner.readTeam()).members[1];

  async function linkToNewDriver(member) {
    const driver = aDriver();
    await owner.save([create('driver', driver)]);
    await owner.patch(pathOf(member), { driverId: driver.id });
    return driver;
  }

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    mechanic = await addMember(owner, 'mechanic');
  });

  it('applies a new role to the member’s next write', async () => {
    await owner.patch(pathOf(mechanic), { role: 'parent' });

    expect(await mechanic.edit([create('vehicle', aKart())])).toEqual(refusal(403));
  });

  it('keeps a member’s driver when the role changes', async () => {
    const driver = await linkToNewDriver(mechanic);

    await owner.patch(pathOf(mechanic), { role: 'parent' });

    expect(await readMechanic()).toMatchObject({ role: 'parent', driverId: driver.id });
  });

  it('unlinks a member from a driver on request', async () => {
    await linkToNewDriver(mechanic);

    await owner.patch(pathOf(mechanic), { driverId: null });

    expect(await readMechanic()).toMatchObject({ role: 'mechanic', driverId: null });
  });

  it('unlinks members from a driver who is deleted', async () => {
    const driver = await linkToNewDriver(mechanic);

    await owner.save([remove('driver', driver)]);

    expect((await readMechanic()).driverId).toBeNull();
  });

  it('lets the owner neither leave nor take another role', async () => {
    expect(await owner.delete(pathOf(owner))).toEqual(refusal(409));
    expect(await owner.patch(pathOf(owner), { role: 'coach' })).toEqual(refusal(409, 'role'));
  });

  it('transfers ownership and keeps the former owner as a mechanic', async () => {
    const { body } = await transferTo(mechanic);

    expect(body).toMatchObject({ ownerId: mechanic.id, role: 'mechanic', inviteCode: null });
  });

  it('changes nothing when the owner transfers the team to themselves', async () => {
    expect((await transferTo(owner)).body).toMatchObject({ ownerId: owner.id, role: 'owner' });
  });

  it('transfers ownership only to a member', async () => {
    expect(await transferTo(await signUp(api))).toEqual(refusal(404, 'userId'));
  });

  it('keeps an owner when the next one deletes their account during the transfer', async () => {
    await Promise.all([transferTo(mechanic), mechanic.delete('/account')]);

    const { members } = await owner.readTeam();
    expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
  });

  it('shuts a removed member out of records, files and the old invite', async () => {
    const storageKey = await mechanic.store();

    expect(await owner.delete(pathOf(mechanic))).toEqual({ status: 204 });

    expect(await mechanic.get(`${owner.teamPath}/changes`)).toEqual(refusal(404));
    expect(await mechanic.get(`/files/${storageKey}`)).toEqual(refusal(404));
    expect(await mechanic.post('/teams/invitation', owner.team)).toEqual(
      refusal(404, 'inviteCode'),
    );
  });

  it('lets a member leave, and keeps the invite code', async () => {
    expect(await mechanic.delete(pathOf(mechanic))).toEqual({ status: 204 });

    expect(await owner.readTeam()).toEqual(owner.team);
  });
});
