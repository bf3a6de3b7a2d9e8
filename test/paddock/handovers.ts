import { decodeHandover, encodeHandover } from '../../src/services/handover/handoverFile';
import { openHandover } from '../../src/services/handover/openHandover';
import { packHandover } from '../../src/services/handover/packHandover';
import { neverPause } from '../../src/telemetry/pause';

const contextOf = ({ data, phone }) => ({ ...data, services: phone.services });

export async function pack(member, session) {
  return (await packHandover(contextOf(member), session.id, neverPause)).bytes;
}

export function open(member, bytes, teamId = member.data.teamId) {
  const { list } = member.workspace.teams.state.getState();
  return openHandover({ ...contextOf(member), teamId }, list, bytes, neverPause);
}

/** The file after `change` has had its content, with a seal that is right again. */
export async function altered({ phone }, bytes, change) {
  const handover = await decodeHandover(bytes, phone.services.crypto, neverPause);
  change(handover);
  return encodeHandover(handover, phone.services.crypto, neverPause);
}

export const recordIn = ({ main }, kind) => main.records.find((one) => one.kind === kind).record;

export const allStoredOn = ({ phone }) => [
  [...phone.stored.values],
  [...phone.stored.files.keys()],
];
