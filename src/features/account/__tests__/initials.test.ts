import { initialsOf } from '../initials';

it.each([
  ['Team coach', 'TC'],
  ['Mechanic', 'M'],
  ['équipe  junior driver', 'ÉD'],
  ['🏁 coach', '🏁C'],
])('shortens "%s" to %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
