import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PendingPill, Pill, Row } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import type { EngineEntry, EquipmentEntry, KartEntry } from '../../services/garage/inventory';
import { equipmentSummary, kartSummary } from './garageWording';
import { formatHours } from './timeWording';

function pillFor(pending: boolean, dueCount = 0): ReactElement | null {
  if (dueCount > 0) return <Pill tone="loss" label={`${dueCount} due`} />;
  return pending ? <PendingPill /> : null;
}

export function KartRow({ kart, dueCount, pending }: KartEntry): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon="car-sport-outline"
      iconColor={kart.retired ? 'soft' : 'accent'}
      title={kart.name}
      subtitle={kartSummary(kart)}
      trailing={pillFor(pending, dueCount)}
      onPress={() => navigation.navigate('Kart', { vehicleId: kart.id })}
    />
  );
}

export function EngineRow({ engine, hours, dueCount, pending }: EngineEntry): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon="cog-outline"
      title={engine.model}
      subtitle={joinFacts(engine.serial, formatHours(hours))}
      trailing={pillFor(pending, dueCount)}
      onPress={() => navigation.navigate('Engine', { engineId: engine.id })}
    />
  );
}

export function EquipmentRow(entry: EquipmentEntry): ReactElement {
  const navigation = useNavigation();
  const { equipment, tyreUse, pending } = entry;
  return (
    <Row
      icon={tyreUse ? 'disc-outline' : 'cube-outline'}
      title={equipment.name}
      subtitle={equipmentSummary(entry)}
      trailing={pillFor(pending)}
      onPress={() => navigation.navigate('Equipment', { equipmentId: equipment.id })}
    />
  );
}
