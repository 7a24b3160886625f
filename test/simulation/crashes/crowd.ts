import { setTimeout as pause } from 'node:timers/promises';
import type { Task } from '../town';

// The production server's clock cannot be moved, so people hurry instead: a minute takes a second.
const HASTE = 60;

/** Keeps stories going in real time. */
export class Crowd {
  private readonly busy = new Set<Promise<unknown>>();
  private hasLeft = false;

  later = (milliseconds: number, task: Task): void => {
    setTimeout(() => this.begin(task), milliseconds / HASTE).unref();
  };

  keepDoing(task: Task): void {
    this.begin(async () => {
      while (!this.hasLeft) await Promise.all([task(), pause(100)]);
    });
  }

  /** Everybody finishes the step that they are on, and closes the app. */
  async leave(): Promise<void> {
    this.hasLeft = true;
    await Promise.all(this.busy);
  }

  private begin(task: Task): void {
    if (this.hasLeft) return;
    const work = Promise.resolve(task()).finally(() => this.busy.delete(work));
    this.busy.add(work);
  }
}
