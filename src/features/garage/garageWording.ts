import type { Vehicle } from '../../../domain/records/garage';
import { formatCount, joinFacts } from '../../helpers/format';
import type { EquipmentEntry, KartEntry } from '../../services/garage/inventory';

export function kartSummary({ chassis, year }: Vehicle): string {
  return joinFacts(chassis, year?.toString());
}

export function equipmentSummary({ equipment, tyreUse }: EquipmentEntry): string {
  return joinFacts(equipment.kind, tyreUse && formatCount(tyreUse.lapCount, 'lap'));
}

export function kartDeletionMessage({ kart, sessionCount }: KartEntry): string {
  const loss =
    sessionCount === 0
      ? 'It has no sessions. Its setups, service records and files are deleted too.'
      : `This also deletes its ${formatCount(sessionCount, 'session')}, and its setups, service records and files. Engines keep their hours.`;
  return kart.retired ? loss : `${loss} A retired kart keeps everything.`;
}
