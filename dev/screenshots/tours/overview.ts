import type { Tour } from '../tour';

export const tour: Tour = async ({ user, signInAs, shoot }) => {
  await signInAs('owner');
  await user.see(/^Latest run/);
  await shoot('home');
  await shoot('home-whole', { whole: true });

  await user.press('Sessions', 'tab');
  await shoot('sessions');
  await user.choose('Driver', 'Junior driver');
  await user.press(/^Date: /);
  await shoot('date-filter');
  await user.press('Pick a day or range');
  await shoot('day-range');
  await user.press('Close');
  await user.choose('Date', 'Last 30 days');
  await shoot('sessions-filtered');
  await user.choose('Kart', 'Kart 214');
  await shoot('sessions-no-match');

  await user.press('Team', 'tab');
  await user.press(/X30 Junior/);
  await user.see('Best laps');
  await shoot('driver', { whole: true });
};
