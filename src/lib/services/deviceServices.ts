import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { createServerBilling } from './billing';
import { deviceCamera } from './camera';
import { systemClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { nativeDatePicker } from './datePicker';
import { systemDeviceUnlock } from './deviceUnlock';
import { deviceFilePicker } from './filePicker';
import { deviceFileStore } from './fileStore';
import { deviceFileViewer } from './fileViewer';
import { googleIdentityProvider } from './identityProvider';
import { createDeviceNetwork } from './network';
import { devicePhotoEncoder } from './photoEncoder';
import { devicePrinting } from './printing';
import { deviceSharing } from './sharing';
import { secureTokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    camera: deviceCamera,
    clock: systemClock,
    connectivity: createDeviceConnectivity(apiUrl),
    createBilling: createServerBilling,
    datePicker: nativeDatePicker,
    deviceUnlock: systemDeviceUnlock,
    filePicker: deviceFilePicker,
    fileStore: deviceFileStore,
    fileViewer: deviceFileViewer,
    generateId: randomUUID,
    identityProvider: googleIdentityProvider,
    keyValueStorage: AsyncStorage,
    network: createDeviceNetwork(apiUrl),
    openSettings: () => Linking.openSettings(),
    photoEncoder: devicePhotoEncoder,
    printing: devicePrinting,
    sharing: deviceSharing,
    tokenStorage: secureTokenStorage,
  };
}
