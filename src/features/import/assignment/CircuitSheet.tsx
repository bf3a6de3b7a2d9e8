import { useState, type ReactElement } from 'react';
import {
  Button,
  ChoiceSheet,
  Notice,
  SearchInput,
  Text,
  type Option,
} from '../../../components/ui';
import { useCircuitSearch, useCircuitSuggestions } from '../../../hooks/imports/useCircuitChoices';
import { usePhonePosition } from '../../../hooks/location/usePhonePosition';
import { circuitOption, suggestionOption } from './circuitWording';
import type { RunPreview } from '../runPreview';
import { useAddCircuit } from './useAddCircuit';

const FIND_FROM_GPS: Option<null> = { value: null, label: 'Find from GPS' };

interface Props {
  run: RunPreview;
  value?: string | null;
  /** Offers to leave the circuit to each run's GPS, which chooses null. */
  mayDetect?: boolean;
  onChoose: (circuitId: string | null) => void;
  onClose: () => void;
}

/** The likely circuits first, and a search through all the rest. */
export function CircuitSheet({ run, value, mayDetect, onChoose, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const phone = usePhonePosition();
  const suggested = useCircuitSuggestions(run.position ?? phone.position).map(suggestionOption);
  const found = useCircuitSearch(query).map((circuit) => circuitOption(circuit));
  const addCircuit = useAddCircuit();

  function add(): void {
    onClose();
    onChoose(addCircuit(run));
  }

  return (
    <ChoiceSheet<string | null>
      title="Circuit"
      options={query === '' ? [...(mayDetect ? [FIND_FROM_GPS] : []), ...suggested] : found}
      value={value}
      onChoose={onChoose}
      onClose={onClose}
      search={<SearchInput label="Search all circuits" value={typed} onChange={setTyped} />}
      footer={
        <>
          {query !== '' && found.length === 0 && (
            <Text color="soft">No circuit has that name, region or country.</Text>
          )}
          {query === '' && !run.position && phone.permission === 'undetermined' && (
            <Notice
              message="Kerbline can use this phone’s location to suggest the circuit that you are at. It stays on the phone."
              action={{ label: 'Allow', onPress: phone.ask }}
            />
          )}
          {run.isRead ? (
            <Button icon="add" label="Add a circuit" onPress={add} />
          ) : (
            <Text variant="label" color="soft">
              Not listed? Import without choosing, then add the circuit from the run’s own path.
            </Text>
          )}
        </>
      }
    />
  );
}
