import { screen, waitFor } from '@testing-library/react-native';
import {
  createTeam,
  removeMember,
  replaceInviteCode,
  setInviteRoles,
} from '../../src/services/api/teamCalls';
import { launch, openTab, press, type } from '../../test/app';
import { createPhone } from '../../test/phone';
import { loginOf, startTeam } from '../../test/startTeam';
import { findHome, signIn, signUp } from '../account/steps';
import { memberOnServer, teamOnServer } from './serverState';

let team;
beforeEach(async () => {
  team = await startTeam();
});

describe('an invite code', () => {
  async function enterCode(text) {
    await launch(createPhone(team.api));
    await signUp(loginOf('parent'));
    await press('Join with invite code');
    await type('Invite code', text);
    await press('Find team');
  }

  it('finds its team in lower case and with spaces around it', async () => {
    await enterCode(` ${team.inviteCode.toLowerCase()} `);

    expect(await screen.findByText('Blue Kart')).toBeOnTheScreen();
  });

  it('finds its team when the whole shared invite is pasted', async () => {
    const ownersPhone = await team.phoneOf('owner');
    await launch(ownersPhone);
    await openTab('Team');
    await press('Share invite');
    await waitFor(() => expect(ownersPhone.sharedTexts).toHaveLength(1));

    await enterCode(ownersPhone.sharedTexts[0]);

    expect(await screen.findByText('Blue Kart')).toBeOnTheScreen();
  });

  it('is refused once it has been replaced', async () => {
    await replaceInviteCode(team.owner.api, team.id);

    await enterCode(team.inviteCode);

    expect(await screen.findByRole('alert')).toHaveTextContent(/No team has this code/);
  });

  it('offers only the roles that the owner allows', async () => {
    await setInviteRoles(team.owner.api, team.id, ['parent']);

    await enterCode(team.inviteCode);

    expect(await screen.findByRole('radio')).toHaveTextContent(/Parent/);
  });

  it('asks for a role before joining', async () => {
    await enterCode(team.inviteCode);

    await press('Join team');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a role');
  });
});

describe('an invite link', () => {
  it('waits while its user creates an account, and then leads into the team', async () => {
    const phone = createPhone(team.api);
    phone.openLink(`kerbline://join/${team.inviteCode}`);
    await launch(phone);
    await screen.findByText(/your invite will open/);

    await signUp(loginOf('driver'));
    await press('Driver', 'radio');
    await press('Join team');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('takes a member of that team to Home', async () => {
    const phone = await team.phoneOf('coach');
    await launch(phone);
    await openTab('Settings');

    phone.openLink(`kerbline://join/${team.inviteCode}`);
    await press('Coach', 'radio');
    await press('Join team');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('brings back a removed member whose phone hadn’t heard of the removal', async () => {
    const phone = await team.phoneOf('coach');
    await removeMember(team.owner.api, team.id, (await memberOnServer(team, 'coach')).userId);
    phone.openLink(`kerbline://join/${(await teamOnServer(team)).inviteCode}`);

    await launch(phone);
    await screen.findByText(/You’re no longer in Blue Kart/);
    await press('Coach', 'radio');
    await press('Join team');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('doesn’t come back after its user has turned away', async () => {
    await createTeam(team.owner.api, { name: 'Red Kart' });
    const phone = await team.phoneOf('owner');
    phone.openLink(`kerbline://join/${team.inviteCode}`);
    await launch(phone);
    await press('Back');

    await openTab('Team');
    await press('Switch team');
    await press('Red Kart');

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('the team picker', () => {
  it.each(['Blue Kart', 'Red Kart'])('leads from Blue Kart to the Home of %s', async (name) => {
    await createTeam(team.owner.api, { name: 'Red Kart' });
    await launch(await team.phoneOf('owner'));
    await openTab('Team');

    await press('Switch team');
    await press(name);

    await findHome();
    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  it('offers Retry when the teams couldn’t be fetched', async () => {
    const phone = createPhone(team.api);
    phone.fetch = (url, init) =>
      url.endsWith('/teams')
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(url, init);
    await launch(phone);

    await signIn(loginOf('owner'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
    expect(screen.queryByText('You’re not in a team yet')).toBeNull();
  });
});
