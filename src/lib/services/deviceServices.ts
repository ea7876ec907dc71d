import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createServerBilling } from './billing';
import { systemClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { nativeDatePicker } from './datePicker';
import { googleIdentityProvider } from './identityProvider';
import { createDeviceNetwork } from './network';
import { devicePrinting } from './printing';
import { deviceSharing } from './sharing';
import { secureTokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    clock: systemClock,
    connectivity: createDeviceConnectivity(apiUrl),
    createBilling: createServerBilling,
    datePicker: nativeDatePicker,
    generateId: randomUUID,
    identityProvider: googleIdentityProvider,
    keyValueStorage: AsyncStorage,
    network: createDeviceNetwork(apiUrl),
    printing: devicePrinting,
    sharing: deviceSharing,
    tokenStorage: secureTokenStorage,
  };
}
