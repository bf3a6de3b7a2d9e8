import { syncWording } from '../syncWording';

const status = (fields) => ({
  offline: false,
  syncing: false,
  waitingCount: 0,
  lastSyncAt: '2026-06-14T12:00:00',
  problem: null,
  ...fields,
});

it('says nothing while syncing works', () => {
  expect(syncWording(status({ waitingCount: 1 }))).toBeNull();
});

it('says offline, how many changes wait and when the last sync was', () => {
  expect(syncWording(status({ offline: true, waitingCount: 2 }))).toBe(
    'Offline · 2 changes waiting · Last sync 14 Jun 2026',
  );
});

it('gives the reason when the server is in reach but syncing fails', () => {
  expect(syncWording(status({ problem: 'The phone is full.', lastSyncAt: null }))).toBe(
    'Can’t sync · Not synced yet · The phone is full.',
  );
});
