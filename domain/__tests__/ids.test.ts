import { favoriteIdOf, lapIdOf, loggerIdOf, sessionIdOf } from '../ids';

it('derives the ids that stored records already have', () => {
  expect(sessionIdOf('team', 'abc')).toBe('ed487a18-fda1-51ec-a027-bc944f125ca3');
  expect(lapIdOf('session', 3)).toBe('0e883e4e-b157-50da-a8f1-9e47b5a69e93');
  expect(loggerIdOf('team', 'KL-1001')).toBe('bb334f70-75a5-59c2-b2da-081e62ae92ff');
  expect(favoriteIdOf('user', 'osm-way-1')).toBe('518ecb26-aeb7-538f-9dd7-dbf9798a121a');
});

it('gives the same file another session id in another team', () => {
  expect(sessionIdOf('blue', 'abc')).not.toBe(sessionIdOf('red', 'abc'));
});
