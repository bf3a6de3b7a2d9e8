import { deletionWording } from '../sessionWording';

const bare = { laps: [], noteCount: 0, fileCount: 0, isLocalCopy: false };

it('counts all that a deletion takes with it', () => {
  const { message } = deletionWording({ ...bare, laps: [{}, {}], noteCount: 1, fileCount: 3 });

  expect(message).toContain('with its recording, 2 laps, 1 note and 3 files.');
});

it('names only the recording of a session that has nothing else', () => {
  expect(deletionWording(bare).message).toContain('with its recording.');
});
