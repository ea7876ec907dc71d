import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './datePicker';
import type { DeviceUnlock } from './deviceUnlock';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { FileViewer } from './fileViewer';
import type { IdentityProvider } from './identityProvider';
import type { Network } from './network';
import type { PhotoEncoder } from './photoEncoder';
import type { Printing } from './printing';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** The services that the sync engine needs. */
export interface SyncServices {
  clock: Clock;
  connectivity: Connectivity;
  fileStore: FileStore;
  keyValueStorage: KeyValueStorage;
  network: Network;
  tokenStorage: TokenStorage;
}

/** Everything outside the app that an entry point passes to App. */
export interface Services extends SyncServices {
  camera: Camera;
  createBilling: (client: AxiosInstance) => Billing;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileViewer: FileViewer;
  deviceUnlock: DeviceUnlock;
  generateId: () => string;
  identityProvider: IdentityProvider;
  openSettings: () => void;
  photoEncoder: PhotoEncoder;
  printing: Printing;
  sharing: Sharing;
}
