import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyRow, QueryView, Section } from '../../components/ui';
import { useUpcomingService } from '../../hooks/garage/useServiceLog';
import type { ServiceItem } from '../../services/garage/serviceItems';
import { ServiceItems } from './ServiceItems';
import { amountLeft } from './serviceWording';

const ITEMS_ON_HOME = 3;

function nextUp(item: ServiceItem | undefined): string {
  return item
    ? `Next: ${item.record.item} on ${item.machineName}, ${amountLeft(item)}.`
    : 'Service logged in the Garage shows here when it falls due.';
}

/** Home's block: what is due or nearly so on any kart or engine, most urgent first. */
export function ServiceDue(): ReactElement {
  const navigation = useNavigation();
  const query = useUpcomingService();

  function open({ machine: { kind, id } }: ServiceItem): void {
    if (kind === 'vehicle') navigation.navigate('Kart', { vehicleId: id, tab: 'service' });
    else navigation.navigate('Engine', { engineId: id, tab: 'service' });
  }

  return (
    <Section title="Service due">
      <QueryView query={query}>
        {(items) => (
          <ServiceItems
            items={items.filter(({ urgency }) => urgency !== 'fine')}
            subtitleOf={({ machineName }) => machineName}
            onOpen={open}
            shownAtFirst={ITEMS_ON_HOME}
            empty={
              <EmptyRow
                icon="checkmark-circle-outline"
                iconColor="gain"
                title="Nothing is due"
                subtitle={nextUp(items.at(0))}
              />
            }
          />
        )}
      </QueryView>
    </Section>
  );
}
