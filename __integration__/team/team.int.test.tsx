import { screen, waitFor } from '@testing-library/react-native';
import { sampleFiles } from '../../dev/sampleFiles';
import { removeMember, transferOwnership } from '../../src/services/api/teamCalls';
import { choose, launch, openTab, press, type } from '../../test/app';
import { aDriver, aKart } from '../../test/builders';
import { startTeam } from '../../test/startTeam';
import { addDriver } from '../account/steps';
import { memberOnServer, teamOnServer } from './serverState';

let team;
beforeEach(async () => {
  team = await startTeam();
});

async function openTeamTab(role) {
  const phone = await team.phoneOf(role);
  await launch(phone);
  await openTab('Team');
  return phone;
}

const findTeamTab = () => screen.findByRole('heading', { name: 'Members' });

describe('the owner', () => {
  it('changes a member’s role', async () => {
    await team.phoneOf('coach');
    await openTeamTab('owner');

    await press('Team coach');
    await press('Mechanic', 'radio');
    await press('Save member');

    expect(await screen.findByRole('button', { name: 'Team coach' })).toHaveTextContent(/Mechanic/);
  });

  it.each(['Team parent', 'Team owner (you)'])('links %s to a driver', async (name) => {
    await team.add('driver', aDriver({ name: 'Junior driver' }));
    await team.phoneOf('parent');
    await openTeamTab('owner');

    await press(name);
    await choose('Linked driver', 'Junior driver');
    await press('Save member');

    expect(await screen.findByRole('button', { name })).toHaveTextContent(
      /Linked to Junior driver/,
    );
  });

  it('removes a member', async () => {
    await team.phoneOf('coach');
    await openTeamTab('owner');

    await press('Team coach');
    await press('Remove from team');
    await press('Remove member');

    await findTeamTab();
    expect(await memberOnServer(team, 'coach')).toBeUndefined();
  });

  it('replaces the invite code', async () => {
    await openTeamTab('owner');

    await press('Replace code');
    await press('Replace code');

    await waitFor(() => expect(screen.queryByText(team.inviteCode)).not.toBeOnTheScreen());
    expect(screen.getByText((await teamOnServer(team)).inviteCode)).toBeOnTheScreen();
  });

  it('narrows the roles that the invite offers', async () => {
    await openTeamTab('owner');

    await press('Roles on offer');
    await press('Mechanic', 'checkbox');
    await press('Save roles');

    expect(await screen.findByText('Join as coach, driver or parent')).toBeOnTheScreen();
  });

  it('renames the team', async () => {
    await openTeamTab('owner');

    await press('Rename team');
    await type('Team name', 'Green Kart');
    await press('Save name');

    expect(await screen.findByText('Green Kart')).toBeOnTheScreen();
  });

  it('deletes the team only after typing the word', async () => {
    await openTeamTab('owner');
    await press('Delete team');
    await press('Delete team');
    await screen.findByText('Type the word DELETE');

    await type('Type DELETE to confirm', 'delete');
    await press('Delete team');

    expect(await screen.findByText('You’re not in a team yet')).toBeOnTheScreen();
    expect(await teamOnServer(team)).toBeUndefined();
  });
});

describe('another member', () => {
  it('sees neither the invite code nor the owner’s controls', async () => {
    await openTeamTab('mechanic');
    await findTeamTab();

    expect(screen.queryByText(team.inviteCode)).toBeNull();
    expect(
      screen.queryByRole('button', { name: /Add driver|Team owner|Rename|Transfer|Delete/ }),
    ).toBeNull();
  });

  it('leaves the team', async () => {
    await openTeamTab('coach');

    await press('Leave team');
    await press('Leave team');

    expect(await screen.findByText('You’re not in a team yet')).toBeOnTheScreen();
    expect(await memberOnServer(team, 'coach')).toBeUndefined();
  });

  it('loses the team from their phone after being removed, and is told', async () => {
    await team.add('driver', aDriver({ name: 'Junior driver' }));
    const phone = await openTeamTab('coach');
    phone.setOnline(false);
    await removeMember(team.owner.api, team.id, (await memberOnServer(team, 'coach')).userId);

    phone.setOnline(true);

    expect(await screen.findByText(/You’re no longer in Blue Kart/)).toBeOnTheScreen();
    expect(screen.getByText('You’re not in a team yet')).toBeOnTheScreen();
    expect([...phone.stored.values].join()).not.toContain('Junior driver');
  });

  it('has an edit from their time as owner rolled back, with the server’s message', async () => {
    await team.phoneOf('coach');
    const phone = await openTeamTab('owner');
    phone.setOnline(false);
    await addDriver('Cadet driver');
    await transferOwnership(team.owner.api, team.id, (await memberOnServer(team, 'coach')).userId);

    phone.setOnline(true);

    expect(await screen.findByText(/As a mechanic you can’t add/)).toBeOnTheScreen();
    expect(await screen.findByText('No drivers yet')).toBeOnTheScreen();
  });
});

describe('a driver', () => {
  async function editDriver({ runs = [] } = {}) {
    const driver = await team.add('driver', aDriver({ name: 'Junior driver' }));
    const kart = await team.add('vehicle', aKart());
    for (const file of runs)
      await team.importRun(file, { driverId: driver.id, vehicleId: kart.id });
    await openTeamTab('owner');
    await press('Junior driver');
    await press('Edit driver');
  }

  it('is given a category and a race number', async () => {
    await editDriver();

    await type('Category', 'X30 Junior');
    await type('Race number', '27');
    await press('Save driver');

    await waitFor(async () =>
      expect((await team.records()).list('driver')).toMatchObject([
        { name: 'Junior driver', category: 'X30 Junior', number: 27 },
      ]),
    );
  });

  it('is deleted with their sessions, after a question that counts them', async () => {
    await editDriver({ runs: sampleFiles(new Date()) });

    await press('Delete driver');
    await screen.findByText(/^This also deletes 2 sessions/);
    await press('Delete driver');

    await waitFor(async () => expect((await team.records()).list('session')).toEqual([]));
  });

  it('leaves no page behind when deleted, even with changes typed in', async () => {
    await editDriver();
    await type('Category', 'X30 Junior');

    await press('Delete driver');
    await press('Delete driver');

    expect(await screen.findByText('No drivers yet')).toBeOnTheScreen();
  });
});
