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
  // The job queue does not await marking a job done, which rejects when its connection is cut.
  process.on('unhandledRejection', (err) => context.log.error({ err }, 'Background work failed'));
  closeWithGrace(
    { delay: SHUTDOWN_WAIT, logger: context.log, skip: ['unhandledRejection'] },
    async ({ err }) => {
      if (err) context.log.error({ err }, 'Stopping after an unexpected error');
      await server.stop();
    },
  );
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
