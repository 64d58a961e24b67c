import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE = 1600;
const MAX_BYTE_COUNT = 580_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.1];

/** Re-encodes a photo of any format as a JPEG without metadata, at the best quality that fits MAX_BYTE_COUNT. */
export async function compressPhoto(
  sourceUri: string,
  getByteCount: (uri: string) => Promise<number>,
): Promise<ImageResult> {
  const original = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const scale = Math.min(1, MAX_EDGE / Math.max(original.width, original.height));
  const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
  const image = await ImageManipulator.manipulate(original).resize(size).renderAsync();
  // The decoded original takes about 50 MB, which would otherwise wait for the garbage collector.
  original.release();

  for (const compress of JPEG_QUALITIES) {
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await getByteCount(jpeg.uri)) <= MAX_BYTE_COUNT) return jpeg;
  }
  throw new Error(`The photo exceeds ${MAX_BYTE_COUNT} bytes at the lowest JPEG quality.`);
}
