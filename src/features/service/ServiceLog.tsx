import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ServiceRecord } from '../../../domain/records/garage';
import {
  Button,
  CappedRows,
  PendingPill,
  Prompt,
  QueryView,
  Row,
  Section,
} from '../../components/ui';
import { useServiceLog, type ServiceEntry } from '../../hooks/garage/useServiceLog';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { Machine } from '../../services/garage/serviceItems';
import { SyncedBody } from '../shell/SyncedBody';
import { ServiceItems } from './ServiceItems';
import { entrySummary, intervalText } from './serviceWording';

/** A kart's or an engine's Service tab: where each item stands, and all that has been done. */
export function ServiceLog({ machine }: { machine: Machine }): ReactElement {
  const navigation = useNavigation();
  const query = useServiceLog(machine);
  const logButton = useMayWrite('serviceRecord') && (
    <Button
      variant="filled"
      icon="add"
      label="Log service"
      onPress={() => navigation.navigate('NewServiceRecord', machine)}
    />
  );

  function open({ record }: { record: ServiceRecord }): void {
    navigation.navigate('ServiceRecord', { recordId: record.id });
  }

  function renderEntry(entry: ServiceEntry): ReactElement {
    return (
      <Row
        icon="build-outline"
        title={entry.record.item}
        subtitle={entrySummary(entry)}
        trailing={entry.pending && <PendingPill />}
        onPress={() => open(entry)}
      />
    );
  }

  return (
    <SyncedBody>
      <QueryView query={query}>
        {({ items, history }) =>
          history.length === 0 ? (
            <Prompt
              icon="build-outline"
              title="No service logged yet"
              message="Work that is logged with an interval counts down with every run."
            >
              {logButton}
            </Prompt>
          ) : (
            <>
              <ServiceItems
                items={items}
                subtitleOf={({ record }) => intervalText(record)}
                onOpen={open}
              />
              {logButton}
              <Section title="History">
                <CappedRows
                  items={history}
                  keyOf={({ record }) => record.id}
                  renderRow={renderEntry}
                />
              </Section>
            </>
          )
        }
      </QueryView>
    </SyncedBody>
  );
}
