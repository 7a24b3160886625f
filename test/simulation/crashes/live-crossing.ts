import { once } from 'node:events';
import { LIVE_PATH, type LiveMessage } from '@samobranka/core/contract/live';
import { SECOND } from '@samobranka/core/rules/time';
import type { DataContext } from '@samobranka/server/context';
import { WebSocket } from 'ws';
import { openBill } from '../../support/bills';
import { addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import type { ServerCopy } from './server-copy';
import { until } from './until';

/** Whether a bill opened through one copy is announced on a socket of the other. */
export async function liveUpdateCrosses(
  context: DataContext,
  from: ServerCopy,
  to: ServerCopy,
): Promise<boolean> {
  const waiter = await addStaff({ ...context, url: from.url }, await addVenue(context));
  const heard: LiveMessage[] = [];
  const hears = (type: LiveMessage['type']) =>
    until(async () => heard.some((message) => message.type === type), 5 * SECOND);

  const socket = new WebSocket(to.url + LIVE_PATH);
  try {
    socket.on('message', (message) => heard.push(JSON.parse(String(message))));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: waiter.token }));
    if (!(await hears('ready'))) return false;
    await openBill(waiter);
    return await hears('changed');
  } finally {
    socket.terminate();
  }
}
