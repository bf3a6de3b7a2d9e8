import { useState, type ReactElement } from 'react';
import { ChoiceSheet } from '../../components/ui';
import type { Choice } from '../../services/sessions/filterChoices';
import { FilterChip } from './FilterChip';
import { choiceName } from './filterWording';

interface Props {
  subject: 'Driver' | 'Kart' | 'Circuit';
  choices: Choice[];
  chosenId: string | undefined;
  onChange: (id: string | undefined) => void;
}

export function RecordFilter({ subject, choices, chosenId, onChange }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        subject={subject}
        choice={choiceName(choices, chosenId)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={subject}
          options={[
            { value: undefined, label: `All ${subject.toLowerCase()}s` },
            ...choices.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={chosenId}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
