import { applicantComment, venueProposal } from '@samobranka/core/contract/team';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

/** The form of a proposal. Its city is the one chosen in the app. */
export const proposalDraft = venueProposal.omit({ city: true, lat: true, lng: true }).extend({
  pin: venueProposal.pick({ lat: true, lng: true }),
  comment: applicantComment,
});
export type ProposalDraft = z.output<typeof proposalDraft>;

export interface StepProps {
  control: Control<ProposalDraft>;
}
