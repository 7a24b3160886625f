import type { WebSocket } from '@fastify/websocket';
import { LIVE_TOKEN_REFUSED, type LiveMessage } from '@samobranka/core/contract/live';
import type { Caller } from '../http/caller';
import type { Signal } from './signal';

export const TRY_AGAIN_LATER = 1013;

interface Subscriber {
  socket: WebSocket;
  token: string;
  rooms: string[];
}

export function send(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** A till's room hears one subject of its venue. */
function roomsOf({ id, kind, venueId }: Caller): string[] {
  if (!venueId) return [id];
  return [id, kind === 'till' ? `${venueId}/bills` : venueId];
}

/** This copy's open sockets. Nobody chooses a room: each hears of its own user and venue only. */
export class Hub {
  private readonly rooms = new Map<string, Set<Subscriber>>();

  constructor(private readonly findCaller: (token: string) => Promise<Caller | null>) {}

  subscribe(socket: WebSocket, token: string): void {
    const subscriber: Subscriber = { socket, token, rooms: [] };
    socket.once('close', () => this.leaveRooms(subscriber));
    void this.seat(subscriber, { type: 'ready' });
  }

  deliver({ subject, audience }: Signal): void {
    const rooms = audience.flatMap((id) => [id, `${id}/${subject}`]);
    const hearers = new Set(rooms.flatMap((room) => [...(this.rooms.get(room) ?? [])]));
    for (const subscriber of hearers) {
      // Signals are missed while access is checked again; `ready` makes the app refetch it all.
      if (subject === 'me') void this.seat(subscriber, { type: 'ready' });
      else send(subscriber.socket, { type: 'changed', subject });
    }
  }

  private async seat(subscriber: Subscriber, welcome: LiveMessage): Promise<void> {
    const { socket, token } = subscriber;
    this.leaveRooms(subscriber);
    try {
      const caller = await this.findCaller(token);
      if (!caller) return socket.close(LIVE_TOKEN_REFUSED);
      if (socket.readyState !== socket.OPEN) return;
      this.enterRooms(subscriber, roomsOf(caller));
      send(socket, welcome);
    } catch {
      socket.close(TRY_AGAIN_LATER);
    }
  }

  private enterRooms(subscriber: Subscriber, rooms: string[]): void {
    this.leaveRooms(subscriber);
    subscriber.rooms = rooms;
    for (const room of rooms) {
      this.rooms.set(room, (this.rooms.get(room) ?? new Set<Subscriber>()).add(subscriber));
    }
  }

  private leaveRooms(subscriber: Subscriber): void {
    for (const room of subscriber.rooms) {
      const members = this.rooms.get(room);
      members?.delete(subscriber);
      if (members?.size === 0) this.rooms.delete(room);
    }
    subscriber.rooms = [];
  }
}
