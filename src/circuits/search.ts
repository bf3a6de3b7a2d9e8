import type { Pause } from '../telemetry/pause';
import type { Circuit } from './circuit';
import { countryName } from './countries';
import { foldText } from './foldText';

interface SearchText {
  /** Has a space before every word, so that the start of one can be looked for. */
  name: string;
  nameAndPlace: string;
}

const searchTexts = new WeakMap<Circuit, SearchText>();

function searchTextOf(circuit: Circuit): SearchText {
  const known = searchTexts.get(circuit);
  if (known) return known;

  const name = ` ${foldText(circuit.name)}`;
  const place = foldText(
    `${circuit.region} ${circuit.country ? countryName(circuit.country) : ''}`,
  );
  const text = { name, nameAndPlace: `${name} ${place}` };
  searchTexts.set(circuit, text);
  return text;
}

/** Does ahead of time the work that the first keystroke would otherwise wait for. */
export async function prepareSearch(circuits: readonly Circuit[], pause: Pause): Promise<void> {
  for (const [index, circuit] of circuits.entries()) {
    await pause(index / circuits.length);
    searchTextOf(circuit);
  }
}

function holdsAll(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

/**
 * The circuits whose name, region or country hold every word of the query. Matches at the start of
 * a name's words come first, then those at the start of a place's, then those inside a word.
 */
export function searchCircuits(circuits: readonly Circuit[], query: string): Circuit[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const wordStarts = words.map((word) => ` ${word}`);
  const byName: Circuit[] = [];
  const byPlace: Circuit[] = [];
  const insideWords: Circuit[] = [];

  for (const circuit of circuits) {
    const { name, nameAndPlace } = searchTextOf(circuit);
    if (!holdsAll(nameAndPlace, words)) continue;
    if (holdsAll(name, wordStarts)) byName.push(circuit);
    else if (holdsAll(nameAndPlace, wordStarts)) byPlace.push(circuit);
    else insideWords.push(circuit);
  }
  return [...byName, ...byPlace, ...insideWords];
}
