import type { Driver } from '../../../domain/records/driver';
import { useUser } from '../account/useAccount';
import { useTeamRecords } from '../records/useRecords';
import { useTeam } from '../teams/useTeam';

/** The driver that the owner has linked this member to: themselves, or their child. */
export function useLinkedDriver(): Driver | undefined {
  const user = useUser();
  const member = useTeam().members.find(({ userId }) => userId === user.id);
  return useTeamRecords((records) => records.get('driver', member?.driverId ?? null)).data;
}
