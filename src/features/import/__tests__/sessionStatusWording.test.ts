import { sessionStatusWording } from '../sessionStatusWording';

const SENT = { isLocalCopy: false, isPending: false, uploadedFraction: null, isOffline: false };

it('calls a session that the team has ready, also while offline', () => {
  expect(sessionStatusWording({ ...SENT, isOffline: true })).toMatchObject({
    label: 'Ready',
    message: null,
  });
});

it('doesn’t call a handed-over copy ready', () => {
  expect(sessionStatusWording({ ...SENT, isLocalCopy: true }).label).toBe('Handed over');
});

it('calls an unsent correction pending, not an upload', () => {
  expect(sessionStatusWording({ ...SENT, isPending: true }).label).toBe('Pending');
});
