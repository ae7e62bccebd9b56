import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

interface JpegOptions {
  /** The limit of the longer side, in pixels. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
}

/** Returns the URI of a JPEG copy without metadata. This also converts HEIC, which iOS produces. */
export async function convertToJpeg(
  { uri, width, height }: SourceImage,
  { maxDimension, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension) {
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return result.uri;
}
