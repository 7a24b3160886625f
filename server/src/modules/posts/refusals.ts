import { Refusal } from '../../refusal';

export function notAPartner(): Refusal {
  return new Refusal(409, 'not_a_partner', {
    ru: 'Акции публикуют только участники бонусной программы',
    en: 'Only venues in the loyalty programme can publish promotions',
  });
}

export function alreadyEnded(): Refusal {
  return new Refusal(409, 'already_ended', {
    ru: 'Эта дата уже прошла',
    en: 'That date has already passed',
  });
}

export function postIdReused(): Refusal {
  return new Refusal(409, 'id_reused', {
    ru: 'Эта публикация уже вышла с другим текстом. Проверьте список',
    en: 'This post is already out with other content. Check the list',
  });
}
