import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../screenshots', import.meta.url));
const GAP = 12;

/** Writes `images` side by side to screenshots/<name>.png. */
export async function saveContactSheet(name, images) {
  const layers = [];
  let width = 0;
  let height = 0;
  for (const input of images) {
    const metadata = await sharp(input).metadata();
    layers.push({ input, top: 0, left: width });
    width += metadata.width + GAP;
    height = Math.max(height, metadata.height);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: width - GAP, height, channels: 3, background: '#94a3b8' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
