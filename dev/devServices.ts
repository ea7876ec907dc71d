import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/lib/services/deviceServices';
import type { Services } from '@/lib/services/types';
import { testIdentityProvider } from './standIns/AccountChooser';
import { browserConnectivity } from './standIns/browserConnectivity';
import { browserDatePicker } from './standIns/browserDatePicker';
import { browserDeviceUnlock } from './standIns/browserDeviceUnlock';
import { browserFileStore } from './standIns/browserFileStore';
import { browserPrinting } from './standIns/browserPrinting';
import { browserSharing } from './standIns/browserSharing';
import { browserTokenStorage } from './standIns/browserTokenStorage';
import { createFakeBilling } from './standIns/fakeBilling';

const DEFAULT_API_PORT = '8000';

/** The server runs on the computer that serves the bundle. */
function createPhoneServices(): Services {
  const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return createDeviceServices(`http://${host}:${DEFAULT_API_PORT}`);
}

/** Replaces the device modules that a browser lacks. `?apiPort=` selects another local server. */
function createBrowserServices(): Services {
  const apiPort = Number(new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT);
  return {
    ...createDeviceServices(`http://${location.hostname}:${apiPort}`),
    connectivity: browserConnectivity,
    datePicker: browserDatePicker,
    deviceUnlock: browserDeviceUnlock,
    fileStore: browserFileStore,
    fileViewer: { openFile: browserSharing.shareFile },
    openSettings: () => alert('Use the site settings beside the address bar.'),
    printing: browserPrinting,
    sharing: browserSharing,
    tokenStorage: browserTokenStorage,
  };
}

export function createDevServices(): Services {
  const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
  return { ...services, createBilling: createFakeBilling, identityProvider: testIdentityProvider };
}
