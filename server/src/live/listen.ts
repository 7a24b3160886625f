import { SECOND } from '@samobranka/core/rules/time';
import pg from 'pg';
import { SIGNAL_CHANNEL, type Signal } from './signal';

interface Listener {
  onSignal: (signal: Signal) => void;
  /** Listening has begun, or begun again: whatever was signalled before it is lost. */
  onConnected: () => void;
  onError: (error: unknown) => void;
}

/** Keeps one connection listening for signals. Resolves to the function that stops it. */
export async function listenForSignals(
  databaseUrl: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function open(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', listener.onError);
    client.on('notification', ({ payload }) => {
      if (payload) listener.onSignal(JSON.parse(payload) as Signal);
    });
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => void open(), SECOND);
    });
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      listener.onConnected();
    } catch (error) {
      listener.onError(error);
      await client.end();
    }
  }

  await open();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
