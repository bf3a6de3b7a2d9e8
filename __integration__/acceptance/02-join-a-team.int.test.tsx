import { screen } from '@testing-library/react-native';
import { launch, openTab, press, type } from '../../test/app';
import { createPhone } from '../../test/phone';
import { loginOf, startTeam } from '../../test/startTeam';
import { signUp } from '../account/steps';

it('lists a second user who enters the invite code with the role that they chose', async () => {
  const team = await startTeam();
  await launch(createPhone(team.api));
  await signUp(loginOf('coach'));

  await press('Join with invite code');
  await type('Invite code', team.inviteCode);
  await press('Find team');
  await press('Coach', 'radio');
  await press('Join team');

  await openTab('Team');
  expect(await screen.findByText('Team coach (you)')).toBeOnTheScreen();
  expect(screen.getByText('Coach')).toBeOnTheScreen();

  await launch(await team.phoneOf('owner'));
  await openTab('Team');
  expect(await screen.findByRole('button', { name: 'Team coach' })).toHaveTextContent(/Coach/);
});
