import { aSession } from '../../../../test/builders';
import { lastDrivenLayoutId, layoutChoices } from '../page/layoutChoices';

const drivenOn = (name, ...days) => ({
  layout: { id: name },
  name,
  sessions: days.map((day) => aSession({ startedAt: `2026-06-0${day}T12:00:00Z` })),
});
const detail = {
  layouts: [drivenOn('Full', 2, 1), drivenOn('Short', 3), drivenOn('Reversed')],
  withoutLayout: { sessions: [aSession()] },
};

it('offers each layout with its use, then the sessions without GPS', () => {
  expect(layoutChoices(detail).map((choice) => `${choice.label}: ${choice.detail}`)).toEqual([
    'Full: 2 sessions',
    'Short: 1 session',
    'Reversed: Not driven yet',
    'Unknown layout: 1 session without a GPS lap',
  ]);
});

it('opens on the layout that was driven last', () => {
  expect(lastDrivenLayoutId(detail)).toBe('Short');
});
