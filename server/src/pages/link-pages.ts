import { streetAddress } from '@samobranka/core/catalogue/cities';
import { id, type Language } from '@samobranka/core/contract/common';
import { linkPrefixes, type LinkKind } from '@samobranka/core/contract/links';
import { photoPath } from '@samobranka/core/contract/venue-brief';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import { findVenue } from '../modules/venues/find-venue';
import { found } from '../refusal';
import { appLinks } from './app-links';
import { visitorReturnPath } from './bill-page';
import { sendPage } from './send-page';

interface LinkRoute {
  Params: { value: string };
}

const plainPages: [LinkKind, Record<Language, { title: string; text: string }>][] = [
  [
    'signIn',
    {
      ru: {
        title: 'Вход по ссылке',
        text: 'Ссылка действует 15\u00a0минут. Откройте её на\u00a0телефоне, где установлена Самобранка.',
      },
      en: {
        title: 'Sign in by link',
        text: 'Open this link on a phone with Samobranka installed. It’s valid for 15\u00a0minutes.',
      },
    },
  ],
  [
    'confirmEmail',
    {
      ru: {
        title: 'Подтверждение почты',
        text: 'Ссылка действует 15\u00a0минут. Откройте её на\u00a0телефоне, где вы вошли в\u00a0Самобранку.',
      },
      en: {
        title: 'Confirm your e-mail',
        text: 'Open this link on the phone where you’re signed in to Samobranka. It’s valid for 15\u00a0minutes.',
      },
    },
  ],
  [
    // The payment service sends everyone here, so the page can say nothing of the outcome.
    'paymentReturn',
    {
      ru: {
        title: 'Вернитесь в Самобранку',
        text: 'Результат оплаты появится там, где вы её начали. Эту страницу можно закрыть.',
      },
      en: {
        title: 'Back to Samobranka',
        text: 'The result will appear where you started paying. You can close this page.',
      },
    },
  ],
];

const venueInvitation = {
  ru: 'Часы работы, меню и отзывы\u00a0— в\u00a0приложении.',
  en: 'Opening hours, the menu and reviews are in the app.',
};

/** What a link shows when it opens in a browser. Showing it spends and checks no token. */
export function serveLinkPages(app: FastifyInstance, { db, settings }: Context): void {
  for (const [kind, words] of plainPages) {
    app.get<LinkRoute>(`${linkPrefixes[kind]}:value`, async (request, reply) => {
      const billPage =
        kind === 'paymentReturn' && (await visitorReturnPath(db, request.params.value));
      if (billPage) return reply.redirect(billPage);

      const { title, text } = words[languageOf(request)];
      return sendPage(reply, 'message', {
        title,
        illustration: kind === 'paymentReturn' ? 'card' : 'envelope',
        paragraphs: [text],
        appLinks: appLinks(request, settings, {
          kind,
          value: encodeURIComponent(request.params.value),
        }),
      });
    });
  }

  app.get<LinkRoute>(`${linkPrefixes.venue}:value`, async (request, reply) => {
    const venue = await findVenue(db, found(id.safeParse(request.params.value).data));
    const invitation = venueInvitation[languageOf(request)];
    return sendPage(reply, 'message', {
      title: venue.name,
      subtitle: [streetAddress(venue), venue.phone && formatPhone(venue.phone)]
        .filter(Boolean)
        .join(' · '),
      picture: venue.photos[0] && photoPath(venue.photos[0].id, 'large'),
      illustration: 'plate',
      paragraphs: [venue.description, invitation].filter(Boolean),
      appLinks: appLinks(request, settings, { kind: 'venue', value: venue.id }),
    });
  });
}
