import type { RecordContext } from '@/domain/commonSchemas';
import type { Services } from '@/services/services';

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before launchApp');
  return currentServices;
}

export function createRecordContext(): RecordContext {
  return { createId: getServices().device.createUuid, createdAt: new Date().toISOString() };
}
