import type { Language } from '@samobranka/core/contract/common';

const ru = {
  title: 'Удалить мои данные',
  effectsTitle: 'Что произойдёт',
  contactHint: 'Сначала убедимся, что это вы: пришлём код или ссылку.',
  contactLabel: 'Телефон или почта',
  wrongContact: 'Введите российский мобильный номер или адрес почты',
  next: 'Продолжить',
  codeHint: 'Отправили код на',
  codeLabel: 'Код из SMS',
  startAgain: 'Начать заново',
  erase: 'Удалить навсегда',
  letterTitle: 'Проверьте почту',
  letterSent: 'Мы отправили ссылку. Откройте её в течение 15 минут и подтвердите удаление.',
  doneTitle: 'Данные удалены',
  done: 'В Самобранке не осталось ваших данных. Будем рады, если вы вернётесь.',
};

export const erasureWords: Record<Language, typeof ru> = {
  ru,
  en: {
    title: 'Delete my data',
    effectsTitle: 'What will happen',
    contactHint: 'First we’ll send a code or a link to check it’s you.',
    contactLabel: 'Phone or e-mail',
    wrongContact: 'Enter a Russian mobile number or an e-mail address',
    next: 'Continue',
    codeHint: 'We sent a code to',
    codeLabel: 'SMS code',
    startAgain: 'Start again',
    erase: 'Delete permanently',
    letterTitle: 'Check your inbox',
    letterSent: 'We sent you a link. Open it within 15 minutes and confirm the deletion.',
    doneTitle: 'Your data has been deleted',
    done: 'Samobranka no longer holds your data. You’re welcome back any time.',
  },
};
