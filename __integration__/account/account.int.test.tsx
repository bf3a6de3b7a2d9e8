import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { changePassword } from '../../src/services/api/accountCalls';
import { darkColors } from '../../src/theme/tokens';
import { launch, openTab, press, type } from '../../test/app';
import { aDriver } from '../../test/builders';
import { createPhone } from '../../test/phone';
import { client } from '../../test/server/client';
import { loginOf, startTeam } from '../../test/startTeam';
import { addDriver, signIn, signUp } from './steps';

const OWNER = loginOf('owner');
const NEW_PASSWORD = 'early-apex-2';

let team;
beforeEach(async () => {
  team = await startTeam();
});

const findTeamInPicker = () => screen.findByRole('button', { name: 'Blue Kart' });
const loginStatus = async (login) => (await client(team.api).post('/auth/login', login)).status;

describe('signing in', () => {
  it('takes an address in any letter case, with spaces around it', async () => {
    await launch(createPhone(team.api));

    await signIn({ ...OWNER, email: ' Owner@Example.com ' });

    expect(await findTeamInPicker()).toBeOnTheScreen();
  });

  it('sends the form from the password’s return key', async () => {
    await launch(createPhone(team.api));
    await type('E-mail', OWNER.email);
    await type('Password', OWNER.password);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(await findTeamInPicker()).toBeOnTheScreen();
  });

  it('hides the password until the user asks to see it', async () => {
    await launch(createPhone(team.api));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('shows the server’s message for a wrong password', async () => {
    await launch(createPhone(team.api));

    await signIn({ ...OWNER, password: 'not the password' });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The e-mail address or the password is wrong.',
    );
  });

  it('says that it needs the internet, and works on Retry', async () => {
    const phone = createPhone(team.api);
    phone.setOnline(false);
    await launch(phone);
    await signIn(OWNER);
    await screen.findByText(/^This needs the internet/);

    phone.setOnline(true);
    await press('Retry');

    expect(await findTeamInPicker()).toBeOnTheScreen();
  });

  it('tells someone who signs up twice that the address is taken', async () => {
    await launch(createPhone(team.api));

    await signUp(OWNER);

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
  });
});

describe('passwords', () => {
  async function askForCode() {
    await launch(createPhone(team.api));
    await type('E-mail', OWNER.email);
    await press('Forgot your password?');
    await press('Send code');
    return waitFor(() => team.api.sentMail[0].text.match(/^[A-Z0-9]{8}$/m)[0]);
  }

  async function resetWith(code) {
    await type('Code', code);
    await type('New password', NEW_PASSWORD);
    await press('Save and sign in');
  }

  async function changeFrom(currentPassword) {
    await launch(await team.phoneOf('owner'));
    await openTab('Settings');
    await press('Change password');
    await type('Current password', currentPassword);
    await type('New password', NEW_PASSWORD);
    await press('Save password');
  }

  it('resets a password with the mailed code, and signs in', async () => {
    await resetWith(await askForCode());

    expect(await findTeamInPicker()).toBeOnTheScreen();
    expect(await loginStatus({ ...OWNER, password: NEW_PASSWORD })).toBe(200);
  });

  it('refuses a code that wasn’t mailed', async () => {
    await askForCode();

    await resetWith('00000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
  });

  it('changes the password in Settings', async () => {
    await changeFrom(OWNER.password);

    expect(await screen.findByText('Your password is changed')).toBeOnTheScreen();
    expect(await loginStatus({ ...OWNER, password: NEW_PASSWORD })).toBe(200);
  });

  it('refuses a change without the current password', async () => {
    await changeFrom('not the password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That is not your current password.',
    );
  });
});

describe('a phone that has been offline', () => {
  async function addDriverOffline() {
    const phone = await team.phoneOf('owner');
    phone.setOnline(false);
    await launch(phone);
    await addDriver('Cadet driver');
    return phone;
  }

  it('starts without a network, with the team’s records', async () => {
    await team.add('driver', aDriver({ name: 'Junior driver' }));
    const phone = await team.phoneOf('coach');
    phone.setOnline(false);

    await launch(phone);
    await openTab('Team');

    expect(await screen.findByText('Junior driver')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · Last sync/)).toBeOnTheScreen();
  });

  it('shows an unsent change as pending, also after a restart', async () => {
    await launch(await addDriverOffline());
    await openTab('Team');

    expect(await screen.findByRole('button', { name: 'Cadet driver' })).toHaveTextContent(
      /Pending/,
    );
    expect(screen.getByText(/1 change waiting/)).toBeOnTheScreen();
  });

  async function reconnectAfterPasswordChange() {
    const phone = await addDriverOffline();
    await changePassword(team.owner.api, {
      currentPassword: OWNER.password,
      newPassword: NEW_PASSWORD,
    });
    phone.setOnline(true);
  }

  it('says why it returns to Sign in when the password was changed elsewhere', async () => {
    await reconnectAfterPasswordChange();

    expect(await screen.findByText(/^Your sign-in has ended/)).toBeOnTheScreen();
  });

  it('sends its queue after the server has made the user sign in again', async () => {
    await reconnectAfterPasswordChange();

    await signIn({ ...OWNER, password: NEW_PASSWORD });

    await waitFor(async () =>
      expect((await team.records()).list('driver')).toMatchObject([{ name: 'Cadet driver' }]),
    );
  });

  it('warns before a sign-out that would lose work', async () => {
    await addDriverOffline();

    await openTab('Settings');
    await press('Sign out');

    expect(await screen.findByText(/you lose 1 change that only this phone has/)).toBeOnTheScreen();
  });

  it('keeps nothing of a user who signed out for the next one', async () => {
    const phone = await addDriverOffline();
    await openTab('Settings');
    await press('Sign out');
    await press('Sign out and lose it');
    await screen.findByRole('button', { name: 'Sign in' });

    phone.setOnline(true);
    await signUp(loginOf('parent'));

    expect(await screen.findByText('You’re not in a team yet')).toBeOnTheScreen();
    expect([...phone.stored.values].join()).not.toMatch(/Blue Kart|Cadet driver|owner@example/);
  });
});

describe('deleting an account', () => {
  async function openDeletion(role) {
    await launch(await team.phoneOf(role));
    await openTab('Settings');
    await press('Delete account');
  }

  it('says that notes and setups stay with the team', async () => {
    await openDeletion('coach');

    expect(
      await screen.findByText(/notes and setups stay with the team, under the name Team coach/),
    ).toBeOnTheScreen();
  });

  it('tells an owner what to do first', async () => {
    await openDeletion('owner');

    expect(await screen.findByText(/transfer or delete your team first/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  it('works for an owner once they have transferred the team', async () => {
    await team.phoneOf('mechanic');
    await openDeletion('owner');
    await press('Transfer ownership');
    await press('Team mechanic', 'radio');
    await press('Transfer ownership');

    await press('Delete my account');
    await press('Delete for good');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await loginStatus(OWNER)).toBe(401);
  });

  it('lets an owner delete a team there that isn’t the open one', async () => {
    await launch(createPhone(team.api));
    await signIn(OWNER);
    await press('Delete account');

    await press('Delete team');
    await type('Type DELETE to confirm', 'DELETE');
    await press('Delete team');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('turns the page dark, and the status bar light', async () => {
    await launch(await team.phoneOf('coach'));
    await openTab('Settings');

    await press('Dark', 'radio');

    await screen.findByRole('radio', { name: 'Dark', checked: true });
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it.each(['mph', 'psi'])('keeps the unit %s after a restart', async (unit) => {
    const phone = await team.phoneOf('coach');
    await launch(phone);
    await openTab('Settings');
    await press(unit, 'radio');
    await screen.findByRole('radio', { name: unit, checked: true });

    await launch(phone);
    await openTab('Settings');

    expect(await screen.findByRole('radio', { name: unit })).toBeChecked();
  });
});
