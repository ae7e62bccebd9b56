import { memoize } from '@shiftlark/domain/memoize';
import sharp from 'sharp';

const PORTRAIT_PALETTES = [
  { wall: '#d9e4dd', skin: '#c68a5e', hair: '#1f1a17', shirt: '#27405c' },
  { wall: '#e9dfd0', skin: '#f0c8a8', hair: '#7a4a25', shirt: '#7c2d3a' },
  { wall: '#d5e0ee', skin: '#e3ad86', hair: '#3b2418', shirt: '#f8fafc' },
  { wall: '#e6dcea', skin: '#8d5a3b', hair: '#15110f', shirt: '#2f5d50' },
];

function renderJpeg(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export const drawPortrait = memoize((personIndex: number): Promise<Buffer> => {
  const palette = PORTRAIT_PALETTES[personIndex % PORTRAIT_PALETTES.length];
  if (!palette)
    throw new RangeError(`personIndex must be a non-negative integer, got ${personIndex}`);
  const { wall, skin, hair, shirt } = palette;
  return renderJpeg(`
    <rect width="480" height="640" fill="${wall}"/>
    <path d="M0 160H480M0 320H480M0 480H480M120 0V640M360 0V640" stroke="#fff" stroke-opacity=".45" stroke-width="4"/>
    <ellipse cx="240" cy="265" rx="128" ry="145" fill="${hair}"/>
    <ellipse cx="240" cy="650" rx="215" ry="190" fill="${shirt}"/>
    <rect x="198" y="380" width="84" height="125" rx="42" fill="${skin}"/>
    <ellipse cx="240" cy="295" rx="104" ry="128" fill="${skin}"/>
    <path d="M128 270Q130 140 250 150Q355 160 352 270Q310 235 285 195Q220 255 128 270" fill="${hair}"/>
    <circle cx="200" cy="295" r="9" fill="#221a15"/>
    <circle cx="280" cy="295" r="9" fill="#221a15"/>
    <path d="M205 355Q240 385 275 355" fill="none" stroke="#6b2f26" stroke-width="7" stroke-linecap="round"/>`);
});

/** A photographed, stamped form. It has no text, so it needs no installed font. */
export function drawPaperForm(): Promise<Buffer> {
  return renderJpeg(`
    <rect width="480" height="640" fill="#a9835c"/>
    <g transform="rotate(-3 240 320)" fill="none" stroke-linecap="round">
      <rect x="55" y="55" width="370" height="530" rx="4" fill="#fdfcf8"/>
      <path d="M95 115H270" stroke="#334155" stroke-width="16"/>
      <path d="M95 190H385M95 225H370M95 260H385M95 295H290M95 355H385M95 390H240" stroke="#cbd5e1" stroke-width="9"/>
      <circle cx="335" cy="490" r="46" stroke="#3b6fb6" stroke-width="5"/>
      <path d="M335 468V512M313 490H357M95 510q25-60 35-10t30-10t30 5t40-10" stroke="#3b6fb6" stroke-width="5"/>
    </g>`);
}
