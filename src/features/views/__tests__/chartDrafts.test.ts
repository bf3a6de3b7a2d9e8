import { withChannels } from '../chartDrafts';

const speed = { title: 'Speed', channels: ['speed'] };

it('names a chart after both channels once they are paired', () => {
  expect(withChannels(speed, ['speed', 'rpm'], []).title).toBe('Speed and RPM');
});

it('keeps a title that the user gave', () => {
  expect(withChannels({ ...speed, title: 'Power' }, ['speed', 'rpm'], []).title).toBe('Power');
});

it('doesn’t pair a channel with itself', () => {
  expect(withChannels(speed, ['rpm', 'rpm'], []).channels).toEqual(['rpm']);
});
