import { Refusal } from '../../refusal';

// Wrong codes and links are 400s, since a 401 would sign the person out.

export function wrongCode(): Refusal {
  return new Refusal(400, 'wrong_code', {
    ru: 'Код не подошёл. Проверьте цифры',
    en: 'That code is wrong. Check the digits',
  });
}

export function codeExpired(): Refusal {
  return new Refusal(400, 'code_expired', {
    ru: 'Этот код уже не действует. Запросите новый',
    en: 'This code no longer works. Ask for a new one',
  });
}

export function noTriesLeft(): Refusal {
  return new Refusal(429, 'too_many_tries', {
    ru: 'Слишком много неверных кодов. Запросите новый через пять минут',
    en: 'Too many wrong codes. Ask for a new one in five minutes',
  });
}

export function linkExpired(): Refusal {
  return new Refusal(400, 'link_expired', {
    ru: 'Эта ссылка уже не действует. Запросите новую',
    en: 'This link no longer works. Ask for a new one',
  });
}

export function domainNotAllowed(domains: string[]): Refusal {
  const list = domains.join(', ');
  return new Refusal(400, 'email_domain_not_allowed', {
    ru: `Подойдёт только почта на ${list}`,
    en: `Only an e-mail at ${list} will do`,
  });
}

export function contactTaken(): Refusal {
  return new Refusal(409, 'contact_taken', {
    ru: 'Этот номер или адрес уже привязан к другому аккаунту. Чтобы освободить его, войдите в тот аккаунт и удалите данные',
    en: 'Another account already uses this contact. To free it, sign in with it and delete that data',
  });
}

export function smsUnavailable(): Refusal {
  return new Refusal(503, 'sms_unavailable', {
    ru: 'SMS сейчас не отправляются. Попробуйте позже или воспользуйтесь почтой',
    en: 'We cannot send SMS right now. Try later, or use e-mail',
  });
}

export function mailUnavailable(): Refusal {
  return new Refusal(503, 'mail_unavailable', {
    ru: 'Не удалось отправить письмо. Проверьте адрес, попробуйте позже или воспользуйтесь телефоном',
    en: 'We could not send the letter. Check the address, try later, or use your phone',
  });
}
