import { execa } from 'execa';

interface MetroOptions {
  target: 'browser' | 'phone';
  host: string;
  port: number;
  apiUrl: string;
}

interface Metro {
  /** Not called once `stop` has been. */
  onExit(listener: () => void): void;
  stop(): Promise<void>;
}

/** Runs Expo's bundler for one of the two preview projects beside this file. */
export function startMetro({ target, host, port, apiUrl }: MetroOptions): Metro {
  const reach = host.startsWith('127.') ? '--localhost' : '--lan';
  const bundler = execa('expo', ['start', reach, '--port', String(port)], {
    cwd: new URL(target, import.meta.url),
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads its DevTools and announces itself on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(target === 'phone' && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    },
  });
  let stopped = false;
  return {
    onExit: (listener) => void bundler.then(() => stopped || listener()),
    async stop() {
      stopped = true;
      bundler.kill();
      await bundler;
    },
  };
}
