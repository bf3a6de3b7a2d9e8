import { recordsOf } from '../src/services/records/snapshot';

export const recordsWith = (byKind) =>
  recordsOf(
    Object.entries(byKind).flatMap(([kind, records]) =>
      records.map((record) => ({ kind, record })),
    ),
  );
