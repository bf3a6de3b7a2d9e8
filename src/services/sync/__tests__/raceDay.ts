import fc from 'fast-check';
import { aDriver, aKart, aNote, aSetup, someEquipment } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { MINUTE_MS } from '../../../../test/paddock/openPaddock';
import { loseReply, loseRequest } from '../../../../test/paddock/requests';

// Few enough that two phones often import the same run, or a deleted one again.
const RUN_IDS = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);

const oneOf = (items, choice) => items[choice % items.length];

/** An action on one of the member's records of a kind. It does nothing when there is none. */
const onSome = (kind, act) => (turn) => {
  const record = oneOf(turn.member.records.list(kind), turn.choice);
  return record && act(turn, record);
};
const removeSome = (kind) => onSome(kind, ({ member }, record) => member.remove(kind, record));

const syncLosing = (lose) => async (turn) => {
  const { member, choice } = turn;
  let requestCount = 0;
  member.intercept(/./, (sendOn) => (requestCount++ === choice % 5 ? lose(sendOn) : sendOn()));
  await member.sync().catch((error) => expect(error).toMatchObject({ kind: 'offline' }));
  member.stopIntercepting();
};

function importRun({ paddock, member, choice }, setup) {
  const id = oneOf(RUN_IDS, choice);
  const driver = oneOf(member.records.list('driver'), choice);
  if (!driver || member.records.get('session', id)) return undefined;
  const ids = { id, driverId: driver.id, vehicleId: setup.vehicleId, setupId: setup.id };
  return importHeat(member, paddock.aHeat(ids));
}

/** What can happen at a phone. `label` is different in every turn, so each edit can be traced. */
const ACTIONS = {
  addEquipment: ({ member, label }) => member.save('equipment', someEquipment({ name: label })),
  renameEquipment: onSome('equipment', ({ member, label }, equipment) =>
    member.save('equipment', { ...equipment, name: label }),
  ),
  addDriver: ({ member, label }) => member.save('driver', aDriver({ name: label })),
  addKart: ({ member, label }) => member.save('vehicle', aKart({ name: label })),
  addSetup: onSome('vehicle', ({ member, label }, kart) =>
    member.save('setup', aSetup({ vehicleId: kart.id, notes: label })),
  ),
  importRun: onSome('setup', importRun),
  correctSession: onSome('session', ({ member, label }, session) =>
    member.save('session', { ...session, fileName: label }),
  ),
  addNote: onSome('session', ({ member, label }, session) =>
    member.save('note', aNote({ sessionId: session.id, text: label })),
  ),
  judgeLap: onSome('lap', ({ member, choice }, lap) =>
    member.save('lapValidity', { id: lap.id, valid: choice % 2 === 0 }),
  ),
  removeEquipment: removeSome('equipment'),
  removeSession: removeSome('session'),
  removeOther: (turn) => removeSome(oneOf(['note', 'driver', 'vehicle'], turn.choice))(turn),

  sync: ({ member }) => member.sync(),
  syncRecordsOnly: ({ member }) => member.workspace.sync.refresh(),
  loseRequest: syncLosing(loseRequest),
  loseReply: syncLosing(loseReply),
  restart: ({ member }) => member.restart(),
  setClockWrong: ({ member, choice }) => void (member.clockErrorMs = (choice - 30) * 7 * MINUTE_MS),
  changeRole: ({ paddock, member, choice }) =>
    member !== paddock.owner && paddock.changeRole(member, oneOf(['coach', 'mechanic'], choice)),
};

const FREQUENT_ACTIONS = ['renameEquipment', 'renameEquipment', 'importRun', 'sync', 'loseReply'];

export const raceDays = fc.array(
  fc.record({
    phone: fc.nat(2),
    action: fc.constantFrom(...Object.keys(ACTIONS), ...FREQUENT_ACTIONS, ...FREQUENT_ACTIONS),
    choice: fc.nat(59),
    minutesLater: fc.integer({ min: 1, max: 10 }),
  }),
  { maxLength: 80, size: 'max' },
);

/** Plays the day. Resolves with each save of equipment: who made it, and when by the true clock. */
export async function playRaceDay(paddock, members, turns) {
  const equipmentSaves = [];
  for (const [index, { phone, action, choice, minutesLater }] of turns.entries()) {
    paddock.nowMs += minutesLater * MINUTE_MS;
    const member = members[phone];
    const saved = await ACTIONS[action]({ paddock, member, choice, label: `Turn ${index}` });
    if (saved && ['addEquipment', 'renameEquipment'].includes(action))
      equipmentSaves.push({
        ...saved,
        madeAtMs: paddock.nowMs,
        clockErrorMs: member.clockErrorMs,
        phone,
      });
  }
  return equipmentSaves;
}
