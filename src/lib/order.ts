import { descending } from 'd3-array';

const names = new Intl.Collator('en', { numeric: true });

/** Puts "Kart 27" before "Kart 214". */
export function compareNames(a: string, b: string): number {
  return names.compare(a, b);
}

export function inNameOrder<Named extends { name: string }>(items: readonly Named[]): Named[] {
  return [...items].sort((a, b) => compareNames(a.name, b.name));
}

export function latestFirst<Item extends { startedAt: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => descending(a.startedAt, b.startedAt));
}
