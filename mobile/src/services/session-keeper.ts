import type { Device, Unsubscribe } from '../device/ports/device';
import { signedOut } from '../state/signed-out';
import type { AppStore } from '../state/store';
import { clearOfflineCache, keepOfflineCache } from './offline-cache';
import { createSession, type Session } from './session';

/** Knows who is signed in on this phone, and leaves nothing of them behind when they go. */
export class SessionKeeper {
  private session: Session | null = null;
  private ending = new AbortController();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: Device,
    private readonly store: AppStore,
  ) {}

  /** Null until `resume` has finished. */
  readonly current = (): Session | null => this.session;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async resume(): Promise<void> {
    // The keychain can fail, as after a restore onto another phone; the person then signs in again.
    const token = await this.device.tokenStore.read().catch(() => null);
    await (token ? this.open(token) : this.forgetUser());
  }

  async signIn(token: string): Promise<void> {
    if (this.session?.token) await this.forgetUser();
    // Without the keychain the sign-in still lasts until the app closes.
    await this.device.tokenStore.write(token).catch(() => undefined);
    await this.open(token);
  }

  /** Forgets the user on this phone. Ending the session on the server is the caller's job. */
  async signOut(): Promise<void> {
    const { tokenStore, files } = this.device;
    await Promise.allSettled([this.forgetUser(), tokenStore.clear(), files.forgetShared()]);
  }

  private async open(token: string): Promise<void> {
    this.ending = new AbortController();
    const { signal } = this.ending;
    const onRefused = (): void => void this.signOut();
    const session = createSession(this.device.apiUrl, { token, signal, onRefused });
    await keepOfflineCache(session.queryClient, this.device.storage, signal);
    this.publish(session);
  }

  private async forgetUser(): Promise<void> {
    const previous = this.session;
    this.ending.abort();
    this.publish(createSession(this.device.apiUrl));
    this.store.dispatch(signedOut());
    previous?.queryClient.clear();
    await clearOfflineCache(this.device.storage);
  }

  private publish(session: Session): void {
    this.session = session;
    this.listeners.forEach((listener) => listener());
  }
}
