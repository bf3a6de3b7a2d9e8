import { screen } from '@testing-library/react-native';
import { launch, openTab, press, type } from '../../test/app';
import { createPhone } from '../../test/phone';
import { loginOf, startApi } from '../../test/startTeam';
import { signUp } from '../account/steps';

it('gives a new account a team, with an empty Home and its creator as owner', async () => {
  await launch(createPhone(await startApi()));
  await signUp(loginOf('owner'));
  await screen.findByText('You’re not in a team yet');

  await press('Create team');
  await type('Team name', 'Blue Kart');
  await press('Create team');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  expect(screen.getByText('Blue Kart')).toBeOnTheScreen();
  await openTab('Team');
  expect(await screen.findByRole('button', { name: 'Team owner (you)' })).toHaveTextContent(
    /Owner/,
  );
});
