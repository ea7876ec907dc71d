import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { systemDeviceUnlock } from '@/lib/services/deviceUnlock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('reports a phone without a lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await systemDeviceUnlock.requestUnlock('Unlock')).toBe('noLock');
});

it.each([
  [{ success: true }, 'unlocked'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
] as const)('maps %j to %s on a phone with only a passcode', async (result, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(result);
  expect(await systemDeviceUnlock.requestUnlock('Unlock')).toBe(expected);
});
