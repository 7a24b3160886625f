import type { Language, Localized } from '@samobranka/core/contract/common';
import type { Letter } from '../../gateways/mail';
import type { Purpose } from './proof';

// Each fits one SMS of 70 Cyrillic letters.
const codeUses: Record<Purpose['to'], Localized> = {
  signIn: {
    ru: 'код для входа в Самобранку. Никому его не сообщайте',
    en: 'your Samobranka sign-in code. Do not share it',
  },
  attach: {
    ru: 'код для привязки номера в Самобранке. Не сообщайте его',
    en: 'your code to add this number in Samobranka. Do not share it',
  },
  erase: {
    ru: 'код для удаления данных из Самобранки. Не сообщайте его',
    en: 'your code to delete your Samobranka data. Do not share it',
  },
};

export function codeMessage(code: string, { to }: Purpose, language: Language): string {
  return `${code} – ${codeUses[to][language]}`;
}

const linkUses: Record<Purpose['to'], Record<'subject' | 'lead', Localized>> = {
  signIn: {
    subject: { ru: 'Вход в Самобранку', en: 'Sign in to Samobranka' },
    lead: {
      ru: 'Чтобы войти, откройте эту ссылку на телефоне с приложением:',
      en: 'To sign in, open this link on the phone that has the app:',
    },
  },
  attach: {
    subject: { ru: 'Подтвердите почту в Самобранке', en: 'Confirm your e-mail for Samobranka' },
    lead: {
      ru: 'Чтобы добавить эту почту в профиль, откройте ссылку на телефоне с приложением:',
      en: 'To add this e-mail to your profile, open the link on the phone that has the app:',
    },
  },
  erase: {
    subject: { ru: 'Удаление данных из Самобранки', en: 'Delete your Samobranka data' },
    lead: {
      ru: 'Чтобы удалить свои данные, откройте ссылку и подтвердите решение:',
      en: 'To delete your data, open this link and confirm:',
    },
  },
};

const linkFootnote: Localized = {
  ru: 'Ссылка одноразовая и действует 15 минут. Если вы её не запрашивали, просто удалите это письмо.',
  en: 'The link works once, for 15 minutes. If you did not ask for it, just delete this letter.',
};

export function linkLetter(link: string, { to }: Purpose, language: Language): Omit<Letter, 'to'> {
  const { subject, lead } = linkUses[to];
  return {
    subject: subject[language],
    text: [lead[language], link, linkFootnote[language]].join('\n\n'),
  };
}
