import sharp from "sharp";
import { packagePath } from "../server/paths";

// Draws client/assets. Run it again after changing the mark: npx tsx scripts/draw-icons.ts

const GREEN = "#047857";

/** A parcel at speed, on a 100 by 100 canvas. */
const MARK = `
  <g fill="none" stroke="#FFFFFF" stroke-linecap="round" stroke-linejoin="round">
    <path d="M59 24 82 37v26L59 76 36 63V37z M36 37l23 13 23-13 M59 50v26 M47.5 30.5l23 13v9"/>
    <path d="M20 41h8 M14 50h14 M20 59h8"/>
  </g>`;

const scaled = (factor: number, stroke = 4.5): string =>
  `<g stroke-width="${stroke}" transform="translate(${50 * (1 - factor)} ${50 * (1 - factor)}) scale(${factor})">${MARK}</g>`;
const tile = (cornerRadius: number): string =>
  `<rect width="100" height="100" rx="${cornerRadius}" fill="${GREEN}"/>`;

const PICTURES = [
  { name: "icon", size: 1024, opaque: true, shapes: tile(0) + scaled(0.95) },
  // Android crops an adaptive icon, and a splash, to a circle two thirds as wide.
  { name: "icon-foreground", size: 1024, shapes: scaled(0.66) },
  { name: "splash", size: 1024, shapes: tile(50) + scaled(0.85) },
  // Android keeps only the outline of this one, and draws it 24 points wide.
  { name: "notification", size: 96, shapes: scaled(1.22, 6) },
  { name: "favicon", size: 96, shapes: tile(22) + scaled(1.1) },
];

async function draw({ name, size, opaque, shapes }: (typeof PICTURES)[number]): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(packagePath(`client/assets/${name}.png`));
}

void Promise.all(PICTURES.map(draw));
