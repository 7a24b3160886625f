import { getEachMessage, sendMessage } from 'execa';
import { runEvening } from './evening';

for await (const message of getEachMessage()) {
  const { seed, attempts } = message as { seed: number; attempts: number };
  await sendMessage(await runEvening(seed, attempts));
}
