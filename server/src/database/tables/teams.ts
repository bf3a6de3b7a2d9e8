import { bigint, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES, type JoinableRole } from '../../../../domain/roles';

export const role = pgEnum('role', ROLES);

export const teams = pgTable('teams', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  inviteCode: text().notNull().unique('teams_invite_code_unique'),
  inviteRoles: role().array().$type<JoinableRole[]>().notNull(),
  lastChangeNumber: bigint({ mode: 'number' }).notNull().default(0),
});
