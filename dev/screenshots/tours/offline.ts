import type { Tour } from '../tour';

const queueEdits: Tour = async ({ user, shoot }) => {
  await user.press(/^Notes/, 'tab');
  await user.press('Add note');
  await user.type('Note', 'Try a later apex in the hairpin.');
  await user.press('Save note');
  await user.see('Pending');
  await shoot('note');
  await user.press('Back');
  await shoot('home');

  await user.press('Garage', 'tab');
  await user.press('Add a kart');
  await user.type('Name', 'Spare kart');
  await user.type('Chassis', 'CRG KT2');
  await user.press('Save kart');
  await user.see('Pending');
  await shoot('kart');
};

const missLogger: Tour = async ({ user, shoot }) => {
  await user.press('Home');
  await user.press('Import');
  await user.press('Add logger');
  await user.press(/^Other Wi-Fi logger/);
  await user.press('Find logger');
  await user.see('Retry');
  await shoot('logger');
  await user.press('Back');
  await user.press('Back');
  await user.press('Back');
};

const missServer: Tour = async ({ user, shoot }) => {
  await user.press('Team', 'tab');
  await shoot('team', { whole: true });
  await user.press('Settings', 'tab');
  await user.press('Sign out');
  await shoot('sign-out');
  await user.press('Close');
  await user.press('Change password');
  await user.type('Current password', 'the old one');
  await user.type('New password', 'a longer new one');
  await user.press('Save password');
  await user.page.getByRole('alert').waitFor();
  await shoot('password');
};

export const tour: Tour = async (tools) => {
  const { user, signInAs } = tools;
  await signInAs('owner');
  await user.press(/^Latest run/);
  await user.see(/^Turn \d+, /);
  await user.page.context().setOffline(true);
  await queueEdits(tools);
  await missLogger(tools);
  await missServer(tools);
};
