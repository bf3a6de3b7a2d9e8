import type { TeamKind } from './records/kinds';

export const JOINABLE_ROLES = ['mechanic', 'coach', 'driver', 'parent'] as const;
export type JoinableRole = (typeof JOINABLE_ROLES)[number];

export const ROLES = ['owner', ...JOINABLE_ROLES] as const;
export type Role = (typeof ROLES)[number];

/** Every member reads everything. This table decides the server's checks and the app's buttons. */
const WRITERS: Record<TeamKind, readonly Role[]> = {
  driver: ['owner'],
  vehicle: ['owner', 'mechanic'],
  engine: ['owner', 'mechanic'],
  equipment: ['owner', 'mechanic'],
  setup: ['owner', 'mechanic'],
  serviceRecord: ['owner', 'mechanic'],
  fileAsset: ['owner', 'mechanic'],
  logger: ['owner', 'mechanic'],
  circuit: ['owner', 'mechanic'],
  layout: ['owner', 'mechanic'],
  session: ['owner', 'mechanic'],
  lap: ['owner', 'mechanic'],
  run: ['owner', 'mechanic'],
  conditions: ['owner', 'mechanic'],
  lapValidity: ['owner', 'mechanic', 'coach'],
  note: ['owner', 'coach'],
};

export function mayWrite(role: Role, kind: TeamKind): boolean {
  return WRITERS[kind].includes(role);
}
