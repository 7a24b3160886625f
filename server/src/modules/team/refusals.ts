import { MAX_TEAM_SIZE } from '@samobranka/core/contract/team';
import { Refusal } from '../../refusal';

export function alreadyStaff(): Refusal {
  return new Refusal(409, 'already_staff', {
    ru: 'Работать можно только в одном заведении. Сначала нужно выйти из текущей команды',
    en: 'A person works at one venue only, and must leave their present team first',
  });
}

export function alreadyInTeam(): Refusal {
  return new Refusal(409, 'already_in_team', {
    ru: 'Этот человек уже в команде',
    en: 'This person is already on the team',
  });
}

export function lastManager(): Refusal {
  return new Refusal(409, 'last_manager', {
    ru: 'Заведению нужен управляющий. Сначала назначьте другого',
    en: 'The venue needs a manager. Appoint another one first',
  });
}

export function teamFull(): Refusal {
  return new Refusal(409, 'team_full', {
    ru: `В команде может быть до ${MAX_TEAM_SIZE} человек, считая приглашённых`,
    en: `A team has at most ${MAX_TEAM_SIZE} people, counting those invited`,
  });
}

export function invitationGone(): Refusal {
  return new Refusal(404, 'not_found', {
    ru: 'Приглашение уже не действует. Попросите управляющего прислать новое',
    en: 'The invitation is no longer valid. Ask the manager for a new one',
  });
}

export function applicationPending(): Refusal {
  return new Refusal(409, 'application_pending', {
    ru: 'Мы ещё рассматриваем вашу прошлую заявку. Дождитесь ответа или отзовите её',
    en: 'We are still looking at your earlier application. Wait for the answer or withdraw it',
  });
}

export function venueHasManager(): Refusal {
  return new Refusal(409, 'venue_has_manager', {
    ru: 'У этого заведения уже есть управляющий. Он может пригласить вас в команду',
    en: 'This venue already has a manager, who can send an invitation to its team',
  });
}

export function pinOutsideRegion(): Refusal {
  return new Refusal(400, 'pin_outside_region', {
    ru: 'Метка слишком далеко от города заведения',
    en: "The pin is too far from the venue's city",
  });
}
