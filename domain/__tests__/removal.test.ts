import { planRemoval } from '../removal';

const RECORDS = {
  setup: [{ id: 'v1', vehicleId: 'kart' }],
  layout: [{ id: 'full', circuitId: 'club' }],
  session: [{ id: 'heat', driverId: 'junior', vehicleId: 'kart', setupId: 'v1', layoutId: 'full' }],
  run: [{ id: 'heat', vehicleId: 'kart' }],
  lap: [{ id: 'first', sessionId: 'heat' }],
  note: [{ id: 'tip', sessionId: 'heat', lapId: 'first' }],
};

function plan(kind, id) {
  return planRemoval({ kind, id }, async ({ from, field }, targetIds) => {
    const pointing = (RECORDS[from] ?? []).filter((record) => targetIds.includes(record[field]));
    return pointing.map((record) => record.id);
  });
}

const kindsOf = (keys) => keys.map(({ kind }) => kind);

it('takes a session’s laps, notes and run with it', async () => {
  const { removed } = await plan('session', 'heat');

  expect(kindsOf(removed)).toEqual(['session', 'lap', 'note', 'run']);
});

it('takes a driver’s sessions, but not their runs', async () => {
  const { removed } = await plan('driver', 'junior');

  expect(kindsOf(removed)).toEqual(['driver', 'session', 'lap', 'note']);
});

it('clears links only in the records that stay', async () => {
  const { cleared } = await plan('vehicle', 'kart');

  expect(cleared).toEqual([{ kind: 'run', id: 'heat', field: 'vehicleId' }]);
});

it('is blocked by a session that needs something that would go', async () => {
  const { blockedBy } = await plan('circuit', 'club');

  expect(blockedBy).toEqual([{ kind: 'session', id: 'heat' }]);
});

it('is not blocked by a session that goes too', async () => {
  expect((await plan('vehicle', 'kart')).blockedBy).toEqual([]);
});
