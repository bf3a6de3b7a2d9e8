import { aDriver, aKart, aSession } from '../../../../test/builders';
import { filterChoices, withinChoices } from '../filterChoices';
import { filterSessions } from '../sessionFilter';
import { trackDays } from '../trackDays';
import { june, seasonSoFar } from './seasonSoFar';

const TODAY = june(30, 0);
const at = (date, fields) => aSession({ startedAt: date.toISOString(), ...fields });
const list = (sessions, filter = {}) => filterSessions(trackDays(sessions), filter, TODAY);
const matching = (sessions, filter) => list(sessions, filter).map(({ session }) => session);

describe('the order of the list', () => {
  it('starts a new group at the phone’s midnight', () => {
    const [morning, night, nextDay] = [at(june(13, 0)), at(june(13, 23)), at(june(14, 0))];

    expect(list([night, nextDay, morning])).toEqual([
      { session: nextDay, startsTrackDay: true },
      { session: night, startsTrackDay: true },
      { session: morning, startsTrackDay: false },
    ]);
  });

  it('keeps a circuit’s sessions together when the team is at two on one day', () => {
    const [first, last] = [at(june(14, 9)), at(june(14, 11))];
    const elsewhere = at(june(14, 10), { circuitId: 'osm-way-2' });

    expect(matching([first, elsewhere, last])).toEqual([last, first, elsewhere]);
  });

  it('moves the heading to the first session that a filter leaves', () => {
    const [earlier, later] = [at(june(14, 9)), at(june(14, 11))];

    expect(list([earlier, later], { driverId: earlier.driverId })).toEqual([
      { session: earlier, startsTrackDay: true },
    ]);
  });
});

describe('a filter', () => {
  it('keeps only what matches all of its parts', () => {
    const chosen = { driverId: aDriver().id, vehicleId: aKart().id, circuitId: 'osm-way-2' };
    const wanted = at(june(30), chosen);
    const nearMisses = [
      at(june(30), { ...chosen, driverId: aDriver().id }),
      at(june(30), { ...chosen, vehicleId: aKart().id }),
      at(june(30), { ...chosen, circuitId: 'osm-way-3' }),
      at(june(29), chosen),
    ];

    expect(matching([wanted, ...nearMisses], { ...chosen, period: 'today' })).toEqual([wanted]);
  });

  it.each([
    ['today', june(30, 0)],
    ['last7Days', june(24, 0)],
    ['last30Days', june(1, 0)],
    ['thisYear', new Date(2026, 0, 1)],
  ])('begins %s at its first midnight', (period, midnight) => {
    const [before, first] = [at(new Date(midnight - 1)), at(midnight)];

    expect(matching([before, first], { period })).toEqual([first]);
  });

  it('takes picked days whole, whatever hour the picker gave them', () => {
    const inside = [at(june(14, 23)), at(june(13, 0))];
    const outside = [at(june(15, 0)), at(june(12, 23))];
    const period = { from: june(13, 16), to: june(14, 16) };

    expect(matching([...inside, ...outside], { period })).toEqual(inside);
  });
});

describe('the choices', () => {
  it('offer each circuit where the team has driven, once', () => {
    const season = seasonSoFar();
    season.drive(52_000);
    season.drive(52_000);

    expect(filterChoices(season.records()).circuits).toEqual([
      { id: season.circuit.id, name: 'Club track' },
    ]);
  });

  it('let go of a deleted driver and keep the rest of the filter', () => {
    const season = seasonSoFar();
    const rest = { vehicleId: season.kart.id, period: 'today' };
    const choices = filterChoices(season.records());

    expect(withinChoices({ ...rest, driverId: aDriver().id }, choices)).toEqual(rest);
  });
});
