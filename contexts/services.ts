import { createContext, use } from 'react';
import { Ingestion } from '@/ble/ingestion';
import { recoverPhoto } from '@/capture/attachments';
import type { Device } from '@/device/device';
import { clearLeftovers } from '@/store/leftovers';
import { openStore } from '@/store/open';
import { clearOutbox } from '@/store/outbox';
import type { Store } from '@/store/store';

export interface Services {
  store: Store;
  ingestion: Ingestion;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return use(ServicesContext) as Services;
}

// Android can remount the screens while the process, and with it ingestion, lives on.
const running = new WeakMap<Device, Promise<Services>>();

export function servicesOf(device: Device): Promise<Services> {
  const services = running.get(device) ?? start(device);
  running.set(device, services);
  services.catch(() => running.delete(device));
  return services;
}

/** For each time that the screens are mounted. */
export async function resumeServices(device: Device): Promise<Services> {
  const services = await servicesOf(device);
  await Promise.allSettled([recoverPhoto(services.store, device.pickers)]);
  return services;
}

async function start(device: Device): Promise<Services> {
  const store = await openStore(device);
  // None of this may keep the user from the records. What fails is tried again at the next launch.
  await Promise.allSettled([clearOutbox(store)]);
  void Promise.allSettled([clearLeftovers(store)]);
  return { store, ingestion: await Ingestion.open(store, device) };
}
