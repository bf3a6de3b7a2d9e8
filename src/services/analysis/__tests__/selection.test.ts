import { aLap, aSession } from '../../../../test/builders';
import { full } from '../../../../test/layouts';
import { recordsWith } from '../../../../test/recordsWith';
import { referenceOffers, sessionOffers } from '../referenceOffers';
import { selectionOf } from '../selection';

const session = aSession({ layoutId: full.id });
const earlier = aSession({ layoutId: full.id, driverId: session.driverId });
const spunOut = aSession({ layoutId: full.id });
const lapOf = ({ id }, number, timeMs, more = {}) =>
  aLap({ sessionId: id, sampleKey: id, number, timeMs, ...more });

const slow = lapOf(session, 1, 52_900);
const quick = lapOf(session, 2, 52_310);
const cut = lapOf(session, 3, 47_000, { valid: false, invalidReason: 'cut' });
const best = lapOf(earlier, 1, 51_800);

const records = recordsWith({
  layout: [full],
  session: [spunOut, session, earlier],
  lap: [slow, quick, cut, best],
  conditions: [{ id: session.id, surface: 'wet' }],
});
const select = (laps, choice = null) =>
  selectionOf(
    records,
    laps.map(({ id }) => id),
    choice,
  );

it('holds several laps against the fastest of them', () => {
  expect(select([slow, quick]).reference.lap).toBe(quick);
});

it('passes over a lap that is fastest because it cut the course', () => {
  expect(select([slow, cut]).reference.lap).toBe(slow);
});

it('holds one lap against the driver’s best', () => {
  expect(select([slow]).reference.lap).toBe(best);
});

it('takes the lap that was chosen', () => {
  expect(select([quick], { kind: 'lap', lapId: slow.id }).reference.lap).toBe(slow);
});

it('goes back to the default when the chosen lap has been deleted', () => {
  expect(select([slow], { kind: 'lap', lapId: aLap().id }).reference.lap).toBe(best);
});

it('has nothing to show once the laps have been deleted', () => {
  expect(select([aLap()])).toBeNull();
});

it('offers the driver’s best, the best in the same conditions and the selected laps', () => {
  const offers = referenceOffers(records, select([slow, cut]));

  expect(offers.map(({ lap }) => lap)).toEqual([best, quick, slow, cut]);
});

it('lists the layout’s sessions fastest first, and those without a valid lap last', () => {
  const offers = sessionOffers(records, session);

  expect(offers.map(({ bestMs }) => bestMs)).toEqual([51_800, 52_310, null]);
});

it('lists the same day’s sessions before a faster one of another day', () => {
  const lastYear = { ...earlier, startedAt: '2025-01-01T10:00:00.000Z' };
  const season = recordsWith({ layout: [full], session: [lastYear, session], lap: [quick, best] });

  expect(sessionOffers(season, session).map(({ bestMs }) => bestMs)).toEqual([52_310, 51_800]);
});
