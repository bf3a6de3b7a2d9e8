import type { FastifyInstance } from 'fastify';
import { idSchema } from '../../../domain/fields';
import { JOINABLE_ROLES } from '../../../domain/roles';
import {
  inviteRolesSchema,
  joinRequestSchema,
  memberChangeSchema,
  ownershipTransferSchema,
  teamNameSchema,
} from '../../../domain/teams';
import type { Dependencies } from '../dependencies';
import { teamParamsSchema } from './access';
import { joinTeam, readInvitation } from './invites';
import { changeMember, leaveTeam, removeMember, transferOwnership } from './members';
import { changeTeam, createTeam, deleteTeam, listTeams, newInviteCode } from './teams';

const invitationRequestSchema = joinRequestSchema.pick({ inviteCode: true });
const memberParamsSchema = teamParamsSchema.extend({ userId: idSchema });

export async function teamRoutes(app: FastifyInstance, dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;

  app.get('/teams', ({ caller }) => listTeams(database, caller.id));

  app.post('/teams', ({ caller, body }) =>
    createTeam(database, caller.id, teamNameSchema.parse(body).name),
  );

  app.patch('/teams/:teamId', ({ caller, params, body }) => {
    const { teamId } = teamParamsSchema.parse(params);
    return changeTeam(database, teamId, caller.id, teamNameSchema.parse(body));
  });

  app.delete('/teams/:teamId', async ({ caller, params }, reply) => {
    await deleteTeam(dependencies, teamParamsSchema.parse(params).teamId, caller.id);
    return reply.status(204).send();
  });
}

export async function inviteRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database } = dependencies;

  app.post('/teams/invitation', ({ caller, body }) =>
    readInvitation(dependencies, caller, invitationRequestSchema.parse(body).inviteCode),
  );

  app.post('/teams/join', ({ caller, body }) =>
    joinTeam(dependencies, caller, joinRequestSchema.parse(body)),
  );

  app.post('/teams/:teamId/invite', ({ caller, params }) => {
    const { teamId } = teamParamsSchema.parse(params);
    return changeTeam(database, teamId, caller.id, { inviteCode: newInviteCode() });
  });

  app.put('/teams/:teamId/invite/roles', ({ caller, params, body }) => {
    const { teamId } = teamParamsSchema.parse(params);
    const { roles } = inviteRolesSchema.parse(body);
    const inviteRoles = JOINABLE_ROLES.filter((role) => roles.includes(role));
    return changeTeam(database, teamId, caller.id, { inviteRoles });
  });
}

export async function memberRoutes(
  app: FastifyInstance,
  { database }: Dependencies,
): Promise<void> {
  app.patch('/teams/:teamId/members/:userId', ({ caller, params, body }) => {
    const member = memberParamsSchema.parse(params);
    return changeMember(database, caller.id, member, memberChangeSchema.parse(body));
  });

  app.delete('/teams/:teamId/members/:userId', async ({ caller, params }, reply) => {
    const member = memberParamsSchema.parse(params);
    if (member.userId === caller.id) await leaveTeam(database, member);
    else await removeMember(database, caller.id, member);
    return reply.status(204).send();
  });

  app.post('/teams/:teamId/owner', ({ caller, params, body }) => {
    const member = { ...teamParamsSchema.parse(params), ...ownershipTransferSchema.parse(body) };
    return transferOwnership(database, caller.id, member);
  });
}
