import { screen } from '@testing-library/react-native';
import { launch, openTab, press } from '../test/app';
import { startTeam } from '../test/startTeam';

it.each(['Sessions', 'Garage', 'Circuits', 'Team', 'Settings'])(
  'leads from the %s tab back to Home in one tap',
  async (tab) => {
    const team = await startTeam();
    await launch(await team.phoneOf('coach'));
    await openTab(tab);
    await screen.findByRole('heading', { name: tab });

    await press('Home');

    expect(screen.queryByRole('tab', { selected: true })).toBeNull();
  },
);
