export interface PhotoFormat {
  /** An area and not a longest edge, so that a long till slip stays legible. */
  maxPixelCount: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

/** An A4 page at about 200 dpi. */
export const STORED_PHOTO: PhotoFormat = { maxPixelCount: 4_000_000, quality: 0.8 };
export const REPORT_PHOTO: PhotoFormat = { maxPixelCount: 640 * 480, quality: 0.6 };

export interface PixelSize {
  width: number;
  height: number;
}

/** Returns null if the image already fits. */
export function calculateReducedSize(
  { width, height }: PixelSize,
  maxPixelCount: number,
): PixelSize | null {
  const scale = Math.sqrt(maxPixelCount / (width * height));
  return scale < 1
    ? { width: Math.round(width * scale), height: Math.round(height * scale) }
    : null;
}
