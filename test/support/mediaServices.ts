import type { Services } from '@/lib/services/types';

/** Stand-ins that grant every permission, pick nothing and leave photos unchanged. */
export function createMediaServices() {
  return {
    camera: {
      isPermissionDenied: jest.fn().mockResolvedValue(false),
      requestPermission: jest.fn().mockResolvedValue(true),
      Viewfinder: () => null,
    },
    filePicker: {
      pickFiles: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
      requestPhotoPermission: jest.fn().mockResolvedValue(true),
    },
    fileViewer: { openFile: jest.fn() },
    openSettings: jest.fn(),
    photoEncoder: {
      encodeToFile: async (uri: string) => uri,
      encodeToDataUri: async (uri: string) => `data:image/jpeg;base64,${btoa(uri)}`,
    },
  } satisfies Partial<Services>;
}
