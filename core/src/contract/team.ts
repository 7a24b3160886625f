import { z } from 'zod';
import { id, idParams, instant, pageOf, text } from './common';
import { readContact } from './contacts';
import { venueFields, venueLimits } from './management';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';
import { cityId } from './venues';

export const MAX_TEAM_SIZE = 100;
export const INVITATION_DAYS = 14;
export const MAX_COMMENT_LENGTH = 500;

export const venueProposal = venueFields
  .pick({ name: true, lat: true, lng: true, phone: true, cuisines: true, hours: true })
  .extend({ city: cityId, address: text(1, venueLimits.addressLength) });
export type VenueProposal = z.output<typeof venueProposal>;

/** Who the applicant is to the venue, and how the operator can check. */
export const applicantComment = text(0, MAX_COMMENT_LENGTH);

const applicationBase = z.strictObject({ id, comment: applicantComment.default('') });
const newApplication = z.union([
  applicationBase.extend({ venueId: id }),
  applicationBase.extend({ proposal: venueProposal }),
]);
export type NewApplication = z.output<typeof newApplication>;

const application = z
  .object({
    id,
    state: z.enum(['pending', 'approved', 'declined']),
    venueName: z.string(),
    /** Why it was declined. */
    reason: z.string().nullable(),
  })
  .meta({ id: 'Application' });
export type Application = z.output<typeof application>;

const receivedInvitation = z.object({ id, venue: venueBrief, isManager: z.boolean() });
export type ReceivedInvitation = z.output<typeof receivedInvitation>;

const joining = z
  .object({
    /** The latest one, unless it was approved. */
    application: application.nullable(),
    invitations: z.array(receivedInvitation),
  })
  .meta({ id: 'Joining' });

const member = z
  .object({
    id,
    /** Empty before the first sign-in. */
    displayName: z.string(),
    contact: z.string(),
    isManager: z.boolean(),
  })
  .meta({ id: 'TeamMember' });
export type Member = z.output<typeof member>;

export const newInvitation = z.object({
  /** A phone or an e-mail. */
  contact: text(1, 254).refine((typed) => readContact(typed) !== null),
  isManager: z.boolean().default(false),
});
export type NewInvitation = z.output<typeof newInvitation>;

const sentInvitation = z
  .object({
    id,
    contact: z.string(),
    isManager: z.boolean(),
    expiresAt: instant,
  })
  .meta({ id: 'SentInvitation' });
export type SentInvitation = z.output<typeof sentInvitation>;

export const joiningRoutes = defineRoutes('team', {
  mine: {
    method: 'GET',
    path: '/me/joining',
    summary: 'My application to run a venue, and my invitations to teams',
    access: 'user',
    reply: joining,
  },
  apply: {
    method: 'POST',
    path: '/applications',
    summary: 'Ask to run a listed venue, or propose a new one',
    access: 'user',
    body: newApplication,
    reply: application,
  },
  withdraw: {
    method: 'DELETE',
    path: '/applications/:id',
    summary: 'Withdraw my application, or put a declined one away',
    access: 'user',
    params: idParams,
  },
  accept: {
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Join the team that invited me',
    access: 'user',
    params: idParams,
  },
  decline: {
    method: 'POST',
    path: '/invitations/:id/decline',
    summary: 'Decline an invitation',
    access: 'user',
    params: idParams,
  },
});

export const teamRoutes = defineRoutes('team', {
  members: {
    method: 'GET',
    path: '/staff/team',
    summary: 'The whole team, managers first',
    access: 'manager',
    reply: pageOf(member),
  },
  changeRole: {
    method: 'PATCH',
    path: '/staff/team/:id',
    summary: 'Make a member a manager, or ordinary staff',
    access: 'manager',
    params: idParams,
    body: z.object({ isManager: z.boolean() }),
  },
  remove: {
    method: 'DELETE',
    path: '/staff/team/:id',
    summary: 'Remove a member, at once',
    access: 'manager',
    params: idParams,
  },
  leave: { method: 'POST', path: '/staff/leave', summary: 'Leave my team', access: 'staff' },
  invitations: {
    method: 'GET',
    path: '/staff/invitations',
    summary: 'All the invitations that await an answer',
    access: 'manager',
    reply: pageOf(sentInvitation),
  },
  invite: {
    method: 'POST',
    path: '/staff/invitations',
    summary: 'Invite by phone or e-mail; inviting again renews the invitation',
    access: 'manager',
    body: newInvitation,
    reply: sentInvitation,
  },
  revoke: {
    method: 'DELETE',
    path: '/staff/invitations/:id',
    summary: 'Take an invitation back',
    access: 'manager',
    params: idParams,
  },
});
