import { randomUUID } from 'node:crypto';
import type { RefusalBody } from '@samobranka/core/contract/common';
import {
  addressOf,
  type AnyInput,
  type InputArgument,
  type Reply,
  type Route,
} from '@samobranka/core/contract/route';
import type { DataContext } from '@samobranka/server/context';
import { exchange } from '@samobranka/server/gateways/http-exchange';
import type { PaymentStandIn } from '../stand-ins/payment-service';
import type { Dice } from './dice';
import { count, Journal } from './journal';

export interface Actor {
  id: string;
  token: string;
}

export const NOBODY: Actor = { id: randomUUID(), token: '' };

export interface Place {
  id: string;
  manager: Actor;
  waiters: Actor[];
  till: Actor;
  dishIds: string[];
}

export type Task = () => unknown;
export type Story = (town: Town, dice: Dice) => Promise<unknown>;

interface Surroundings extends DataContext {
  paymentService: PaymentStandIn;
  /** Asked for every request, so that it can stand for a proxy before several servers. */
  serverUrl(): string;
  later(milliseconds: number, task: Task): void;
}

/** Guests, venues, and the way in which they reach the server. */
export class Town {
  readonly journal = new Journal();
  readonly places: Place[] = [];
  readonly guests: Actor[] = [];

  constructor(readonly around: Surroundings) {}

  later(milliseconds: number, task: Task): void {
    this.around.later(milliseconds, task);
  }

  /** Resolves to nothing when the server refuses or does not answer: people shrug and go on. */
  async ask<R extends Route>(
    actor: Actor,
    route: R,
    ...[input]: InputArgument<R>
  ): Promise<Reply<R> | undefined> {
    const { body } = (input ?? {}) as AnyInput;
    const headers = {
      authorization: `Bearer ${actor.token}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const url = new URL(addressOf(route, input as AnyInput), this.around.serverUrl());
    const reply = await exchange(url, { method: route.method, headers }, JSON.stringify(body));

    const call = `${route.method} ${route.path}`;
    const answer: unknown = reply.status && reply.body ? JSON.parse(reply.body) : undefined;
    if (reply.status !== null && reply.status < 400) {
      count(this.journal.replies, `${call} ok`);
      return answer as Reply<R>;
    }
    const { code = 'no_reply', message } = (answer ?? {}) as Partial<RefusalBody>;
    count(this.journal.replies, `${call} ${code}`);
    if (code === 'internal_error' || code === 'invalid_input') {
      this.journal.problems.push(`${call} answered ${reply.status}: ${message}`);
    }
    return undefined;
  }
}
