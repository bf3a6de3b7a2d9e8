export const minutes = (count) => count * 60_000;

/** A time on the builders' day, whose records are dated noon. */
export const at = (clock) => `2026-06-14T${clock}:00.000Z`;
