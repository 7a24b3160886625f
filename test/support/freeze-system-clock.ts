import { systemClock } from '@samobranka/server/context';

// Preloaded into a child process, so that what it writes does not depend on the real date.
systemClock.now = () => new Date(String(process.env.FROZEN_TIME));
