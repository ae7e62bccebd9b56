import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SHEET_DIRECTORY = fileURLToPath(new URL('../screenshots', import.meta.url));
const DOCS_IMAGE_DIRECTORY = fileURLToPath(new URL('../../docs/images', import.meta.url));

async function joinImages(images, { gap, margin, background }) {
  const layers = [];
  let left = margin;
  let height = 0;
  for (const input of images) {
    const metadata = await sharp(input).metadata();
    layers.push({ input, top: margin, left });
    left += metadata.width + gap;
    height = Math.max(height, metadata.height + 2 * margin);
  }
  const width = left - gap + margin;
  return sharp({ create: { width, height, channels: 3, background } }).composite(layers);
}

async function roundCorners(image) {
  const { width, height } = await sharp(image).metadata();
  const size = `width="${width}" height="${height}"`;
  const mask = Buffer.from(`<svg ${size}><rect ${size} rx="24"/></svg>`);
  return sharp(image)
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

/** Writes `images` side by side to screenshots/<name>.png. */
export async function saveContactSheet(name, images) {
  const sheet = await joinImages(images, { gap: 12, margin: 0, background: '#94a3b8' });
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  await sheet.toFile(`${SHEET_DIRECTORY}/${name}.png`);
}

/** Writes `images` side by side to docs/images/<name>.png, with a palette to keep it small. */
export async function saveDocsImage(name, images) {
  const roundedImages = await Promise.all(images.map(roundCorners));
  const sheet = await joinImages(roundedImages, { gap: 24, margin: 24, background: '#cbd5e1' });
  await sheet.png({ palette: true }).toFile(`${DOCS_IMAGE_DIRECTORY}/${name}.png`);
}
