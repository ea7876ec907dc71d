import type { DeviceUnlock } from '@/lib/services/deviceUnlock';

/** A browser behaves as a phone without a screen lock. */
export const browserDeviceUnlock: DeviceUnlock = { requestUnlock: async () => 'noLock' };
