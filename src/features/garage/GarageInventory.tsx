import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CappedRows, EmptyRow, Section } from '../../components/ui';
import type { Inventory, KartEntry } from '../../services/garage/inventory';
import { EngineRow, EquipmentRow, KartRow } from './GarageRows';
import { GarageSection } from './GarageSection';
import { NoKarts } from './NoKarts';

const kartRows = {
  keyOf: ({ kart }: KartEntry): string => kart.id,
  renderRow: (entry: KartEntry): ReactElement => <KartRow {...entry} />,
};

export function GarageInventory({
  karts,
  retiredKarts,
  engines,
  equipment,
}: Inventory): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {karts.length + retiredKarts.length === 0 ? (
        <NoKarts />
      ) : (
        <GarageSection
          title="Karts"
          kind="vehicle"
          add={{ label: 'Add a kart', onPress: () => navigation.navigate('KartForm', {}) }}
          empty={<EmptyRow icon="car-sport-outline" title="Every kart is retired" />}
          items={karts}
          {...kartRows}
        />
      )}
      <GarageSection
        title="Engines"
        kind="engine"
        add={{ label: 'Add an engine', onPress: () => navigation.navigate('EngineForm', {}) }}
        empty={
          <EmptyRow
            icon="cog-outline"
            title="No engines yet"
            subtitle="An engine counts its hours from the sessions that it runs."
          />
        }
        items={engines}
        keyOf={({ engine }) => engine.id}
        renderRow={(entry) => <EngineRow {...entry} />}
      />
      <GarageSection
        title="Equipment"
        kind="equipment"
        add={{ label: 'Add equipment', onPress: () => navigation.navigate('EquipmentForm', {}) }}
        empty={
          <EmptyRow
            icon="cube-outline"
            title="No equipment yet"
            subtitle="Tyre sets, spares and tools go here."
          />
        }
        items={equipment}
        keyOf={(entry) => entry.equipment.id}
        renderRow={(entry) => <EquipmentRow {...entry} />}
      />
      {retiredKarts.length > 0 && (
        <Section title="Retired karts">
          <CappedRows items={retiredKarts} {...kartRows} />
        </Section>
      )}
    </>
  );
}
