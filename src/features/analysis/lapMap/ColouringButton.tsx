import { useState, type ReactElement } from 'react';
import { ChoiceSheet, type Option } from '../../../components/ui';
import { MapButton } from '../../map/MapButtons';
import type { Colouring } from './colouring';

const OPTIONS: Option<Colouring>[] = [
  { value: 'time', label: 'Time gained and lost', detail: 'One lap against the reference' },
  { value: 'speed', label: 'Speed', detail: 'One lap, from its slowest to its fastest' },
  { value: 'lines', label: 'Racing lines', detail: 'Every lap in its own colour' },
];

interface Props {
  value: Colouring;
  hasReference: boolean;
  onChange: (colouring: Colouring) => void;
}

export function ColouringButton({ value, hasReference, onChange }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MapButton icon="layers-outline" label="Colour the map" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title="Colour the map by"
          options={OPTIONS.filter((option) => hasReference || option.value !== 'time')}
          value={value}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
