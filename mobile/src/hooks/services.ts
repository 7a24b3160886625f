import { createContext, use, type Context } from 'react';
import type { Device } from '../device/ports/device';
import type { Session } from '../services/session';
import type { SessionKeeper } from '../services/session-keeper';

interface Services {
  device: Device;
  keeper: SessionKeeper;
  session: Session;
}

export const ServicesContext: Context<Services | null> = createContext<Services | null>(null);

function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Rendered outside the app');
  return services;
}

export const useDevice = (): Device => useServices().device;
export const useSession = (): Session => useServices().session;
export const useSessionKeeper = (): SessionKeeper => useServices().keeper;
