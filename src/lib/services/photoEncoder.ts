import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import { calculateReducedSize, type PhotoFormat } from '@/domain/media/photos';

/** Encodes an image as an upright JPEG. Only pixels are copied, so location data is dropped. */
export interface PhotoEncoder {
  /** Resolves to the URI of a temporary file. */
  encodeToFile(uri: string, format: PhotoFormat): Promise<string>;
  encodeToDataUri(uri: string, format: PhotoFormat): Promise<string>;
}

async function encodeJpeg(uri: string, format: PhotoFormat, base64: boolean): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let reduced: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const size = calculateReducedSize(original, format.maxPixelCount);
    if (size) reduced = await context.resize(size).renderAsync();
    return await (reduced ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: format.quality,
      base64,
    });
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    for (const nativeObject of [context, original, reduced]) nativeObject?.release();
  }
}

export const devicePhotoEncoder: PhotoEncoder = {
  encodeToFile: async (uri, format) => (await encodeJpeg(uri, format, false)).uri,
  encodeToDataUri: async (uri, format) =>
    `data:image/jpeg;base64,${(await encodeJpeg(uri, format, true)).base64}`,
};
