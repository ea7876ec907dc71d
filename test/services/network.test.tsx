import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { deviceFileStore } from '@/lib/services/fileStore';
import { createDeviceNetwork } from '@/lib/services/network';

const mockSendRequest = jest.fn();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: () => ({ remove: jest.fn() }),
    sendRequest: (...parameters: unknown[]) => mockSendRequest(...parameters),
  },
}));

// axios looks for these globals when it loads, so the API modules are loaded after them.
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXmlHttpRequest });
const { createPublicClient } = jest.requireActual('@/lib/api/client');
const { postMedia } = jest.requireActual('@/lib/api/media');

/** Resolves to what axios and React Native's XMLHttpRequest pass to the native module. */
async function startUpload() {
  const client = createPublicClient(createDeviceNetwork('https://api.example.com'));
  const file = { uri: 'file:///media/lease', name: 'lease', mime: 'application/pdf' };
  const part = await deviceFileStore.createFormPart(file);
  return new Promise<{ headers: object; body: NativeFormData }>((resolve, reject) => {
    mockSendRequest.mockImplementation((_method, _name, _url, headers, body) =>
      resolve({ headers, body }),
    );
    postMedia(client, 'media-id', { part, sizeBytes: 3 }).catch(reject);
  });
}

it('uploads a file by its URI, after the other fields', async () => {
  expect((await startUpload()).body.getParts()).toMatchObject([
    { fieldName: 'mediaId', string: 'media-id' },
    { fieldName: 'file', uri: 'file:///media/lease', type: 'application/pdf' },
  ]);
});

it('leaves the content type to the native module, which knows the boundary', async () => {
  expect((await startUpload()).headers).not.toHaveProperty('content-type');
});
