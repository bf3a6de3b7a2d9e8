import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ServiceRecord } from '../../../domain/records/garage';
import { Button, CappedRows, FailureNotice, Notice } from '../../components/ui';
import { useRepeatService } from '../../hooks/garage/useServiceActions';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { ServiceItem } from '../../services/garage/serviceItems';
import { ServiceItemRow } from './ServiceItemRow';

interface Props {
  items: ServiceItem[];
  subtitleOf: (item: ServiceItem) => string;
  onOpen: (item: ServiceItem) => void;
  shownAtFirst?: number;
  empty?: ReactElement;
}

/** Items with how much is left of each. "Done" asks nothing, so it can be undone. */
export function ServiceItems({
  items,
  subtitleOf,
  onOpen,
  shownAtFirst,
  empty,
}: Props): ReactElement {
  const mayWrite = useMayWrite('serviceRecord');
  const repeating = useRepeatService();
  const removing = useRemoveRecord();
  const logged = repeating.data;

  // After a visit to another screen the record may hold notes or files, which Undo would delete.
  useFocusEffect(repeating.reset);

  function undo({ id }: ServiceRecord): void {
    removing.mutate({ kind: 'serviceRecord', id }, { onSuccess: repeating.reset });
  }

  function renderRow(item: ServiceItem): ReactElement {
    const doneButton = mayWrite && (
      <Button
        label="Done"
        spokenLabel={`Done: ${item.record.item}, ${item.machineName}`}
        disabled={repeating.isPending}
        onPress={() => repeating.mutate(item.record)}
      />
    );
    return (
      <ServiceItemRow
        item={item}
        subtitle={subtitleOf(item)}
        onPress={() => onOpen(item)}
        control={doneButton}
      />
    );
  }

  return (
    <>
      {logged && (
        <Notice
          tone="gain"
          message={`${logged.item} logged as done.`}
          action={{ label: 'Undo', onPress: () => undo(logged) }}
        />
      )}
      <FailureNotice error={repeating.error ?? removing.error} />
      {items.length === 0 ? (
        empty
      ) : (
        <CappedRows
          items={items}
          keyOf={({ record }) => record.id}
          renderRow={renderRow}
          shownAtFirst={shownAtFirst}
        />
      )}
    </>
  );
}
