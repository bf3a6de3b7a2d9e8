import { screen } from '@testing-library/react-native';
import { launch, openTab, press } from '../../test/app';
import { startTeam } from '../../test/startTeam';

it('shows a circuit that was starred in an Italian region among Home’s favourites', async () => {
  const team = await startTeam();
  await launch(await team.phoneOf('driver'));
  await screen.findByText('No favourites yet');

  await openTab('Circuits');
  await press('Italy');
  await press(/^Lombardia/);
  await press('Add South Garda Karting to favourites');
  await press('Back');
  await press('Back');
  await press('Home');

  await screen.findByRole('heading', { name: 'Favourite circuits' });
  expect(await screen.findByRole('button', { name: /^South Garda Karting/ })).toBeOnTheScreen();
});
