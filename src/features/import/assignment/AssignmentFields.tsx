import type { ReactElement } from 'react';
import { ChoiceField } from '../../../components/form';
import { Card } from '../../../components/ui';
import type { AssignmentChoices } from '../../../hooks/imports/useAssignmentChoices';
import { CircuitField, type CircuitFieldProps } from './CircuitField';
import { DriverField } from './DriverField';
import { KartField } from './KartField';
import { SetupField } from './SetupField';

const NO_ENGINE = { value: null, label: 'No engine' };

interface Props extends CircuitFieldProps {
  choices: AssignmentChoices;
}

export function AssignmentFields({ form, choices, runs, detection }: Props): ReactElement {
  const engines = choices.engines.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Card>
      <DriverField form={form} drivers={choices.drivers} />
      <KartField form={form} karts={choices.karts} />
      <ChoiceField
        form={form}
        name="engineId"
        label="Engine"
        hint={engines.length === 0 ? 'Add engines in the Garage to count their hours.' : undefined}
        options={[...engines, NO_ENGINE]}
      />
      <CircuitField form={form} runs={runs} detection={detection} />
      <SetupField form={form} runs={runs} />
    </Card>
  );
}
