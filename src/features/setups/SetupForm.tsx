import type { ReactElement } from 'react';
import type { Vehicle } from '../../../domain/records/garage';
import type { Setup } from '../../../domain/records/setup';
import { SubmitButton, useSchemaForm } from '../../components/form';
import { Card, ScrollBody } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import { useUser } from '../../hooks/account/useAccount';
import { useSaveRecords } from '../../hooks/records/useEdits';
import { useRecordId } from '../../hooks/records/useIds';
import { DiscardGuard } from '../shell/DiscardGuard';
import { Screen } from '../shell/Screen';
import { MoreSettings } from './MoreSettings';
import { setupSheetSchema, type SetupSheet } from './setupFields';
import { SetupInputs } from './SetupInputs';
import { versionName } from './setupWording';

interface Props {
  kart: Vehicle;
  /** The version that the form starts as a copy of. */
  original: Setup | null;
  onSaved: () => void;
}

/** Its button stays in view, because between heats a change is two taps at the top of a long form. */
export function SetupForm({ kart, original, onSaved }: Props): ReactElement {
  const id = useRecordId();
  const { id: createdBy, displayName: createdByName } = useUser();
  const saving = useSaveRecords();

  function save(sheet: SetupSheet): Promise<void> {
    const createdAt = new Date().toISOString();
    const record = { ...sheet, id, vehicleId: kart.id, createdAt, createdBy, createdByName };
    return saving.mutateAsync([{ kind: 'setup', record }]);
  }

  const form = useSchemaForm({
    schema: setupSheetSchema,
    defaultValues: setupSheetSchema.parse(original ?? {}),
    onSubmit: save,
    onDone: onSaved,
  });

  return (
    <Screen
      title="New setup"
      subtitle={joinFacts(kart.name, original && `Copy of ${versionName(original).toLowerCase()}`)}
      footer={<SubmitButton form={form} label="Save setup" />}
    >
      <ScrollBody>
        <Card title="Tyres">
          <SetupInputs form={form} group="Tyres" />
        </Card>
        <Card title="Drive">
          <SetupInputs form={form} group="Drive" />
        </Card>
        <Card title="Chassis">
          <SetupInputs form={form} group="Chassis" />
        </Card>
        <Card>
          <SetupInputs form={form} group="Notes" />
        </Card>
        <MoreSettings form={form} />
      </ScrollBody>
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
