import { joiningRoutes, teamRoutes } from '@samobranka/core/contract/team';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { answerInvitation, invitationsFor } from './answer-invitation';
import { apply, openApplicationOf, withdrawApplication } from './apply';
import { invite, listInvitations, revokeInvitation } from './invite';
import { listMembers } from './members';
import { changeRole, removeMember } from './membership';

export const teamEndpoints: Endpoint[] = [
  endpoint(joiningRoutes.mine, async (context, { caller }) => ({
    application: await openApplicationOf(context.db, caller.id),
    invitations: await invitationsFor(context, caller.id),
  })),
  endpoint(joiningRoutes.apply, (context, { caller, body }) => apply(context, caller.id, body)),
  endpoint(joiningRoutes.withdraw, (context, { caller, params }) =>
    withdrawApplication(context, caller.id, params.id),
  ),
  endpoint(joiningRoutes.accept, (context, { caller, params }) =>
    answerInvitation(context, caller.id, params.id, 'accept'),
  ),
  endpoint(joiningRoutes.decline, (context, { caller, params }) =>
    answerInvitation(context, caller.id, params.id, 'decline'),
  ),

  // A team and its invitations together never outgrow one page.
  endpoint(teamRoutes.members, async ({ db }, { caller }) => ({
    items: await listMembers(db, caller.venueId),
    nextCursor: null,
  })),
  endpoint(teamRoutes.invitations, async ({ db, clock }, { caller }) => ({
    items: await listInvitations(db, caller.venueId, clock.now()),
    nextCursor: null,
  })),
  endpoint(teamRoutes.invite, (context, { caller, body }) => invite(context, caller, body)),
  endpoint(teamRoutes.revoke, (context, { caller, params }) =>
    revokeInvitation(context, caller.venueId, params.id),
  ),
  endpoint(teamRoutes.changeRole, (context, { caller: { venueId }, params, body }) =>
    changeRole(context, { venueId, userId: params.id }, body.isManager),
  ),
  endpoint(teamRoutes.remove, (context, { caller: { id, venueId }, params }) =>
    removeMember(context, { venueId, userId: params.id }, id),
  ),
  endpoint(teamRoutes.leave, (context, { caller: { id, venueId } }) =>
    removeMember(context, { venueId, userId: id }, id),
  ),
];
