import type { Circuit } from '../../../circuits/circuit';
import { countryName } from '../../../circuits/countries';
import type { Option } from '../../../components/ui';
import { joinFacts } from '../../../helpers/format';
import type { CircuitSuggestion } from '../../../services/imports/circuitSuggestions';
import type { RunPreview } from '../runPreview';

const REASONS = { favorite: 'Favourite', recent: 'Recent', custom: 'Your team’s' };

interface CircuitFieldState {
  chosenName: string | null;
  /** The circuit at the runs' positions, or at the phone's where they have none. */
  foundName: string | null;
  mayDetect: boolean;
  runs: RunPreview[];
}

export function circuitOption(
  { id, name, region, country }: Circuit,
  reason?: string,
): Option<string> {
  return {
    value: id,
    label: name,
    detail: joinFacts(reason, region, country && countryName(country)),
  };
}

export function suggestionOption(suggestion: CircuitSuggestion): Option<string> {
  if (suggestion.reason !== 'nearby')
    return circuitOption(suggestion.circuit, REASONS[suggestion.reason]);
  const distanceKm = Math.round(suggestion.distanceM / 1000);
  return circuitOption(suggestion.circuit, distanceKm === 0 ? 'Nearby' : `${distanceKm} km away`);
}

export function circuitFieldWording(state: CircuitFieldState): {
  text: string | undefined;
  hint?: string;
} {
  const { chosenName, foundName, mayDetect, runs } = state;
  if (chosenName !== null || !mayDetect) return { text: chosenName ?? undefined };

  if (foundName !== null) {
    return runs.every(({ position }) => position !== null)
      ? { text: foundName, hint: 'Found from where it was recorded.' }
      : { text: foundName, hint: 'Where this phone is. A run’s own GPS comes first.' };
  }
  if (runs.length > 1 || !runs[0].isRead)
    return { text: 'Find from GPS', hint: 'You’ll be asked if a run’s circuit can’t be found.' };
  return runs[0].position
    ? { text: undefined, hint: 'This track isn’t listed. You can add it as a circuit.' }
    : { text: undefined, hint: 'This file has no GPS to find the circuit by.' };
}
