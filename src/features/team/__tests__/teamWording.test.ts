import { codeInInviteLink } from '../../account/inviteLink';
import { inviteMessage, roleChoices } from '../teamWording';

it.each([
  [['parent'], 'parent'],
  [['driver', 'parent'], 'driver or parent'],
  [['coach', 'driver', 'parent'], 'coach, driver or parent'],
])('lists the roles %j as "%s"', (roles, words) => {
  expect(roleChoices(roles)).toBe(words);
});

it('writes an invite that is still read after a one-line field has dropped its line breaks', () => {
  const pasted = inviteMessage('Blue Kart', 'ABCD2345').replaceAll('\n', '');

  expect(codeInInviteLink(pasted)).toBe('ABCD2345');
});
