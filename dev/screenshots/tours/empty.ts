import type { Tour } from '../tour';

/** A team on its first day. */
export const tour: Tour = async ({ user, signInAs, shoot }) => {
  await signInAs('coach');
  await user.press(/switch team$/);
  await user.press('Create team');
  await user.type('Team name', 'Blue Kart');
  await user.press('Create team');
  await user.see('No laps yet');
  await shoot('home', { whole: true });

  for (const tab of ['Sessions', 'Garage', 'Team']) {
    await user.press(tab, 'tab');
    await shoot(tab.toLowerCase(), { whole: true });
  }
};
