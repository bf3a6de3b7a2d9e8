import { aDriver } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { createTeam, removeMember } from '../../api/teamCalls';

it('drops the team, with its records and files, from a removed member’s phone', async () => {
  const { owner, team, join, aHeat } = await openPaddock();
  const mechanic = await join('mechanic');
  await importHeat(mechanic, aHeat());
  await removeMember(owner.workspace.api, team.id, mechanic.workspace.user.id);

  await mechanic.sync();

  const { values, files } = mechanic.phone.stored;
  expect(mechanic.workspace.teams.state.getState()).toEqual({ list: [], currentId: null });
  expect([...values.keys(), ...files.keys()].join()).not.toContain(team.id);
  expect(mechanic.status.waitingCount).toBe(0);
  expect(mechanic.notices).toEqual(['You’re no longer in Blue Kart, so it has left this phone.']);
});

it('keeps a team that was created while an older list was on its way', async () => {
  const { owner } = await openPaddock();
  const { api, teams } = owner.workspace;
  owner.intercept(/teams$/, async (sendOn) => {
    const oldList = await sendOn();
    owner.stopIntercepting();
    await createTeam(api, { name: 'Red Kart' }).then(teams.enter);
    return oldList;
  });

  await teams.refresh();

  expect(teams.state.getState().list.map(({ name }) => name)).toEqual(['Blue Kart', 'Red Kart']);
});

it('sends the edits of a team that the user has switched away from', async () => {
  const { owner } = await openPaddock();
  const driver = await owner.save('driver', aDriver());
  await createTeam(owner.workspace.api, { name: 'Red Kart' }).then(owner.workspace.teams.enter);

  await owner.sync();

  expect(owner.records.get('driver', driver.id)).toEqual(driver);
  expect(owner.status.waitingCount).toBe(0);
});
