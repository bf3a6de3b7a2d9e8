export const RAW_BYTES = new Uint8Array(300).fill(1);
export const SAMPLE_BYTES = new Uint8Array(100).fill(2);

async function storeHeat({ data }, { session, laps }) {
  await data.files.store(session.rawKey, RAW_BYTES);
  for (const lap of laps) await data.files.store(lap.sampleKey, SAMPLE_BYTES);
  return [{ kind: 'session', record: session }, ...laps.map((record) => ({ kind: 'lap', record }))];
}

export async function importHeat(member, heat) {
  await member.data.book.save(await storeHeat(member, heat));
  return heat;
}

export async function handOver(member, heat, otherRecords = []) {
  const records = [...(await storeHeat(member, heat)), ...otherRecords];
  await member.data.book.addLocalCopy(heat.session.id, records);
  return heat;
}
