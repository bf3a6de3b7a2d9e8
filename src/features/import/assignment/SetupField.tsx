import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, type SchemaForm } from '../../../components/form';
import { useSetupChoices, useSetupInForce } from '../../../hooks/imports/useAssignmentChoices';
import type { Assignment } from '../../../services/imports/importJob';
import { versionByline, versionName } from '../../setups/setupWording';
import type { RunPreview } from '../runPreview';

interface Props {
  form: SchemaForm<Assignment>;
  runs: RunPreview[];
}

/** Nothing for a kart without setups, which gets an empty one. */
export function SetupField({ form, runs }: Props): ReactElement | null {
  const { control, setValue } = form;
  const [vehicleId, setupId] = useWatch({ control, name: ['vehicleId', 'setupId'] });
  const setups = useSetupChoices(vehicleId);
  const inForce = useSetupInForce(vehicleId, runs);

  const isAnotherKarts = setupId !== null && !setups.some(({ id }) => id === setupId);
  useEffect(() => {
    if (isAnotherKarts) setValue('setupId', null);
  }, [isAnotherKarts, setValue]);

  if (setups.length === 0) return null;
  const automatic = {
    value: null,
    label: inForce ? `${versionName(inForce)}, as at the time` : 'As at the time of the run',
    detail: 'The version that the kart had when the run started',
  };
  const versions = setups.map((setup) => ({
    value: setup.id,
    label: versionName(setup),
    detail: versionByline(setup),
  }));
  return (
    <ChoiceField form={form} name="setupId" label="Setup" options={[automatic, ...versions]} />
  );
}
