import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { loggerSchema } from '../../../domain/records/logger';
import { returnKey, TextField, useSchemaForm } from '../../components/form';
import { Card, Fact, Notice, RowGroup } from '../../components/ui';
import { useLoggers } from '../../hooks/loggers/useLoggers';
import { useAddLogger } from '../../hooks/loggers/useLoggerSetup';
import type { FoundLogger } from '../../services/imports/savedLoggers';
import { FormScreen } from '../shell/FormScreen';
import { LOGGER_KINDS } from './loggerWording';

const nameSchema = loggerSchema.pick({ name: true });

export function NameStep({ found }: { found: FoundLogger }): ReactElement {
  const navigation = useNavigation();
  const adding = useAddLogger();
  const saved = useLoggers().data;
  const [knownName] = useState(
    () => saved?.find(({ logger }) => logger.serial === found.serial)?.logger.name,
  );
  const form = useSchemaForm({
    schema: nameSchema,
    defaultValues: { name: knownName ?? `${LOGGER_KINDS[found.kind].shortName} ${found.serial}` },
    onSubmit: ({ name }) => adding.mutateAsync({ ...found, name }),
    onDone: navigation.goBack,
  });

  return (
    <FormScreen title="Add logger" subtitle="Step 3 of 3" form={form} submitLabel="Save logger">
      <Notice
        tone="gain"
        message={
          knownName === undefined
            ? 'Logger found. Check that this serial is the one on its case.'
            : 'Your team has this logger already. Saving updates it.'
        }
      />
      <RowGroup>
        <Fact label="Serial" value={found.serial} />
        <Fact label="Firmware" value={found.firmware || 'Not reported'} />
      </RowGroup>
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          hint="The kart that it is on makes a good name."
          selectTextOnFocus
          {...returnKey(form)}
        />
      </Card>
    </FormScreen>
  );
}
