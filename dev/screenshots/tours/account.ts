import { DEMO_PASSWORD, demoLogin } from '../../demo/logins';
import type { Tour, TourTools } from '../tour';

async function signedOut({ user, shoot }: TourTools): Promise<void> {
  await user.see('Kerbline');
  await shoot('sign-in');
  await user.type('E-mail', 'nobody@example.com');
  await user.press('Forgot your password?');
  await shoot('request-reset');
  await user.press('Send code');
  await user.see('Check your e-mail');
  await shoot('confirm-reset');
  await user.press('Back');
  await user.press('Back');
}

async function settings({ user, shoot }: TourTools): Promise<void> {
  await user.press('Settings', 'tab');
  await user.see(demoLogin('owner').email);
  await shoot('settings', { whole: true });
  await user.press('Change password');
  await shoot('change-password');
  await user.press('Back');
  await user.press('Delete account');
  await shoot('delete-as-owner');
  await user.press('Back');
  await user.press('Sign out');
  await shoot('sign-out');
  await user.press('Sign out');
}

async function newcomer({ user, shoot }: TourTools, inviteCode: string): Promise<void> {
  await user.see('Forgot your password?');
  await user.press('Create an account');
  await user.type('Your name', 'New coach');
  await user.type('E-mail', 'new.coach@example.com');
  await user.type('Password', DEMO_PASSWORD);
  await shoot('sign-up');
  await user.press('Sign up');
  await user.see('You’re not in a team yet');
  await shoot('no-team', { whole: true });
  await user.press('Delete account');
  await shoot('delete');
  await user.press('Back');
  await user.press('Create team');
  await shoot('create-team');
  await user.press('Back');
  await user.press('Join with invite code');
  await user.type('Invite code', inviteCode);
  await shoot('join-code');
  await user.press('Find team');
  await user.press(/^Coach/, 'radio');
  await shoot('join-role');
}

export const tour: Tour = async (tools) => {
  await signedOut(tools);
  await tools.signInAs('owner');
  await tools.user.press('Team', 'tab');
  const inviteCode = await tools.user.page.getByLabel(/^Invite code/).innerText();
  await settings(tools);
  await newcomer(tools, inviteCode);
};
