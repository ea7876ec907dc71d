import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { systemClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { nativeDatePicker } from './datePicker';
import { googleIdentityProvider } from './identityProvider';
import { createDeviceNetwork } from './network';
import { secureTokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    clock: systemClock,
    connectivity: createDeviceConnectivity(apiUrl),
    datePicker: nativeDatePicker,
    generateId: randomUUID,
    identityProvider: googleIdentityProvider,
    keyValueStorage: AsyncStorage,
    network: createDeviceNetwork(apiUrl),
    tokenStorage: secureTokenStorage,
  };
}
