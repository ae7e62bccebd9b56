import sharp from 'sharp';
import { createFieldError } from '../core/errors';

const MAX_MEGAPIXELS = 64;
const PROBE_WIDTH = 16;

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Checks that `content` decodes completely, and removes metadata that could hold a position. */
export async function sanitizeImage(content: Buffer): Promise<Buffer> {
  try {
    const image = sharp(content, { failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1_000_000 });
    const { comments, exif, iptc, xmp } = await image.metadata();
    // `rotate` applies the EXIF orientation, which re-encoding drops with the other metadata.
    if (comments || exif || iptc || xmp) return await image.rotate().toBuffer();
    // Decoding to a thumbnail reads every scan line at a fraction of the cost of re-encoding.
    await image.resize(PROBE_WIDTH, PROBE_WIDTH, { fit: 'fill' }).raw().toBuffer();
    return content;
  } catch {
    throw createFieldError('file', 'image_unreadable', { maximum: MAX_MEGAPIXELS });
  }
}
