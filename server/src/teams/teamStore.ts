import type { JoinableRole, Role } from '../../../domain/roles';
import type { Member } from '../../../domain/teams';

export interface StoredTeam {
  id: string;
  name: string;
  inviteCode: string;
  inviteRoles: JoinableRole[];
}

export interface Membership {
  teamId: string;
  userId: string;
  role: Role;
  driverId: string | null;
}

export interface TeamStore {
  /** Reads the team and keeps others from writing to it until the transaction ends. */
  lock(teamId: string): Promise<StoredTeam | undefined>;
  findByInviteCode(inviteCode: string): Promise<StoredTeam | undefined>;
  listOf(userId: string): Promise<StoredTeam[]>;
  put(team: StoredTeam): Promise<void>;
  /** Its memberships, records and uploads go with it. */
  remove(teamId: string): Promise<void>;

  roleOf(teamId: string, userId: string): Promise<Role | undefined>;
  listMembers(teamId: string): Promise<Member[]>;
  putMember(membership: Membership): Promise<void>;
  removeMember(teamId: string, userId: string): Promise<void>;
  unlinkDriver(teamId: string, driverId: string): Promise<void>;
}
