import { randomUUID } from 'node:crypto';
import { accepted } from './client';

export const create = (kind, record) => ({ action: 'create', kind, record });
export const update = (kind, record) => ({ action: 'update', kind, record });
export const remove = (kind, { id }) => ({ action: 'remove', kind, id });

export const anEdit = (writes, fields = {}) => ({ id: randomUUID(), ageMs: 0, writes, ...fields });

/** A user's calls to the edits and changes under `path`. */
export function feedAt(user, path) {
  const edit = (writes, fields) => user.post(`${path}/edits`, anEdit(writes, fields));
  const page = async (after = 0) => accepted(await user.get(`${path}/changes?after=${after}`));

  async function pages(after = 0) {
    const first = await page(after);
    return first.hasMore ? [first, ...(await pages(first.cursor))] : [first];
  }

  const changes = async (after) => (await pages(after)).flatMap((each) => each.changes);

  async function list(kind) {
    const ofKind = (await changes()).filter((change) => change.kind === kind);
    return ofKind.flatMap((change) => change.record ?? []);
  }

  async function save(writes, fields) {
    const reply = accepted(await edit(writes, fields));
    if (reply.outcome !== 'applied') throw new Error(`The edit’s outcome was ${reply.outcome}`);
    return reply;
  }

  const outcomeOf = async (writes, fields) => accepted(await edit(writes, fields)).outcome;

  return { edit, save, outcomeOf, page, pages, changes, list };
}
