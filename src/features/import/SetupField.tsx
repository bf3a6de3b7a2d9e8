import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, type SchemaForm } from '../../components/form';
import { useSetupChoices } from '../../hooks/imports/useAssignmentChoices';
import type { Assignment } from '../../services/imports/importJob';
import { versionByline, versionName } from '../setups/setupWording';

const IN_FORCE = {
  value: null,
  label: 'As at the time',
  detail: 'The version that the kart had when the run started',
};

/** Nothing for a kart without setups, which gets an empty one. */
export function SetupField({ form }: { form: SchemaForm<Assignment> }): ReactElement | null {
  const { control, setValue } = form;
  const [vehicleId, setupId] = useWatch({ control, name: ['vehicleId', 'setupId'] });
  const setups = useSetupChoices(vehicleId);

  const isAnotherKarts = setupId !== null && !setups.some(({ id }) => id === setupId);
  useEffect(() => {
    if (isAnotherKarts) setValue('setupId', null);
  }, [isAnotherKarts, setValue]);

  if (setups.length === 0) return null;
  const versions = setups.map((setup) => ({
    value: setup.id,
    label: versionName(setup),
    detail: versionByline(setup),
  }));
  return <ChoiceField form={form} name="setupId" label="Setup" options={[IN_FORCE, ...versions]} />;
}
