import type { Member } from '../contract/team';

/** The last manager can be neither removed nor demoted. */
export function isLastManager(team: Member[], userId: string): boolean {
  const managers = team.filter((member) => member.isManager);
  return managers.length === 1 && managers[0]?.id === userId;
}
