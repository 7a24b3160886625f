import type { AddressInfo } from 'node:net';
import { fastify } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  channel: 'sms' | 'mail';
  to: string;
  subject?: string;
  text: string;
}

export interface MessageCatchers {
  /** Oldest first. */
  messages: CaughtMessage[];
  /** A channel listed here refuses every message. */
  down: Set<CaughtMessage['channel']>;
  settings: Record<'SMTP_URL' | 'MAIL_FROM' | 'SMS_URL' | 'SMS_SUCCESS_PATTERN', string>;
  stop(): Promise<void>;
}

/** A real SMTP server and an SMS gateway, both on loopback, that keep what they are sent. */
export async function startMessageCatchers(
  onMessage?: (message: CaughtMessage) => void,
): Promise<MessageCatchers> {
  const messages: CaughtMessage[] = [];
  const down = new Set<CaughtMessage['channel']>();

  function take(message: CaughtMessage): boolean {
    if (down.has(message.channel)) return false;
    messages.push(message);
    onMessage?.(message);
    return true;
  }

  const smsGateway = fastify({ forceCloseConnections: true });
  smsGateway.get<{ Querystring: { to: string; text: string } }>('/send', ({ query }) => ({
    status: take({ channel: 'sms', to: query.to, text: query.text }) ? 'OK' : 'ERROR',
  }));
  const smsUrl = await smsGateway.listen({ host: '127.0.0.1', port: 0 });

  const mailServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        done(take({ channel: 'mail', to, subject, text }) ? null : new Error('Mail is down'));
      }, done);
    },
  });
  await new Promise<void>((listening) => mailServer.listen(0, '127.0.0.1', listening));
  const mailPort = (mailServer.server.address() as AddressInfo).port;

  return {
    messages,
    down,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
      MAIL_FROM: 'Самобранка <hello@samobranka.example>',
      SMS_URL: `${smsUrl}/send?to={phone}&text={text}`,
      SMS_SUCCESS_PATTERN: '"status":"OK"',
    },
    async stop() {
      await smsGateway.close();
      await new Promise<void>((closed) => mailServer.close(() => closed()));
    },
  };
}
