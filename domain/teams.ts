import { z } from 'zod';
import { idSchema, text } from './fields';
import { JOINABLE_ROLES, type JoinableRole, type Role } from './roles';

export const INVITE_CODE_LENGTH = 8;

const joinableRoleSchema = z.enum(JOINABLE_ROLES, 'Choose a role');

export const teamNameSchema = z.object({ name: text(40).min(2, 'Use at least 2 characters') });
export type TeamName = z.infer<typeof teamNameSchema>;

export const joinRequestSchema = z.object({
  inviteCode: text(100)
    .toUpperCase()
    .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} characters`),
  role: joinableRoleSchema,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const inviteRolesSchema = z.object({
  roles: z.array(joinableRoleSchema).min(1, 'Offer at least one role').max(JOINABLE_ROLES.length),
});

export const memberChangeSchema = z.object({
  role: joinableRoleSchema.optional(),
  driverId: idSchema.nullable().optional(),
});
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const ownershipTransferSchema = z.object({ userId: idSchema });

export interface Member {
  userId: string;
  displayName: string;
  role: Role;
  driverId: string | null;
}

/** A team as one of its members sees it. */
export interface Team {
  id: string;
  name: string;
  ownerId: string;
  /** The role of the user who asked. */
  role: Role;
  members: Member[];
  /** Null for everyone but the owner. */
  inviteCode: string | null;
  inviteRoles: JoinableRole[];
}

/** What an invite code offers, shown before joining. */
export interface Invitation {
  teamName: string;
  roles: JoinableRole[];
}
