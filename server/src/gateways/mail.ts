import { SECOND } from '@samobranka/core/rules/time';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server took the letter. */
  send(letter: Letter): Promise<void>;
}

const STEP_TIMEOUT = 5 * SECOND;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: STEP_TIMEOUT,
    greetingTimeout: STEP_TIMEOUT,
    socketTimeout: STEP_TIMEOUT,
  });
  return {
    async send(letter) {
      await transport
        .sendMail({ ...letter, from: settings.MAIL_FROM })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // A mail server's own words quote the recipient, who must stay out of the log.
          throw new Error(`The mail server did not take the letter (${responseCode ?? code})`);
        });
    },
  };
}
