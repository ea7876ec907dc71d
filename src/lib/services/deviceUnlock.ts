import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type UnlockResult = 'unlocked' | 'cancelled' | 'failed' | 'noLock';

export interface DeviceUnlock {
  /** Asks for a face, a fingerprint or the passcode. */
  requestUnlock(promptMessage: string): Promise<UnlockResult>;
}

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const systemDeviceUnlock: DeviceUnlock = {
  async requestUnlock(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noLock';
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'unlocked';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
