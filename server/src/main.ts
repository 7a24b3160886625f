import { SECOND } from '@samobranka/core/rules/time';
import closeWithGrace from 'close-with-grace';
import { systemClock } from './context';
import { createContext } from './create-context';
import { migrate } from './db/migrate';
import { readSettings, SettingsError } from './settings';
import { startServer } from './start';

// Longer than a request may spend on the payment service.
const SHUTDOWN_WAIT = 20 * SECOND;

try {
  const context = createContext(readSettings(process.env), systemClock);
  await migrate(context.settings.DATABASE_URL);
  const server = await startServer(context);
  closeWithGrace({ delay: SHUTDOWN_WAIT, logger: context.log }, async ({ err }) => {
    if (err) context.log.error({ err }, 'Stopping after an unexpected error');
    await server.stop();
  });
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
