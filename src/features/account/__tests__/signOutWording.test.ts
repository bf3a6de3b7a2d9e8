import { unsentWorkWarning } from '../signOutWording';

it('has no warning when the server has everything', () => {
  expect(unsentWorkWarning({ changeCount: 0, importCount: 0 })).toBeNull();
});

it('warns of an unfinished import although no change waits', () => {
  expect(unsentWorkWarning({ changeCount: 0, importCount: 1 })).toContain(
    'lose 1 unfinished import that',
  );
});

it('counts both changes and imports', () => {
  expect(unsentWorkWarning({ changeCount: 3, importCount: 2 })).toContain(
    '3 changes and 2 unfinished imports',
  );
});
