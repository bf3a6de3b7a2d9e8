import { useState, type ReactElement } from 'react';
import { loggerSchema, type Logger } from '../../../domain/records/logger';
import { Button, Confirmation, Fact, IconButton, RowGroup, Sheet } from '../../components/ui';
import { useRemoveRecord, useSaveRecords } from '../../hooks/records/useEdits';
import { NameSheet } from '../import/NameSheet';
import { LOGGER_KINDS } from './loggerWording';

export function LoggerMenu({ logger }: { logger: Logger }): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'remove' | null>(null);
  const save = useSaveRecords();
  const remove = useRemoveRecord();
  const close = (): void => setSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="soft"
        label={`More for ${logger.name}`}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <Sheet title={logger.name} onClose={close}>
          <RowGroup>
            <Fact label="Kind" value={LOGGER_KINDS[logger.kind].name} />
            <Fact label="Firmware" value={logger.firmware || 'Not reported'} />
            <Fact label="Address" value={logger.address} />
          </RowGroup>
          <Button icon="create-outline" label="Rename" onPress={() => setSheet('rename')} />
          <Button
            variant="danger"
            icon="trash-outline"
            label="Remove"
            onPress={() => setSheet('remove')}
          />
        </Sheet>
      )}
      {sheet === 'rename' && (
        <NameSheet
          title="Rename logger"
          nameSchema={loggerSchema.shape.name}
          name={logger.name}
          submitLabel="Save name"
          onSave={(name) => save.mutateAsync([{ kind: 'logger', record: { ...logger, name } }])}
          onClose={close}
        />
      )}
      {sheet === 'remove' && (
        <Confirmation
          title={`Remove ${logger.name}?`}
          message="It leaves the list for the whole team. Its sessions stay, and you can add it again."
          confirmLabel="Remove logger"
          onConfirm={() => remove.mutateAsync({ kind: 'logger', id: logger.id })}
          onClose={close}
        />
      )}
    </>
  );
}
