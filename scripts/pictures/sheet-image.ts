import sharp from "sharp";

export type Tile = { svg: string | null; label: string };

const GAP = 8;
const LABEL_HEIGHT = 18;
const CARD = "#FAF8F0";

const escape = (text: string): string =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Writes tiles in rows, each on the app's card colour with its label underneath. */
export async function writeSheet(
  file: string,
  tiles: Tile[],
  size: number,
  columns: number,
): Promise<void> {
  const padding = Math.round(size * 0.04);
  const card = size + 2 * padding;
  const corner = (index: number): { left: number; top: number } => ({
    left: GAP + (index % columns) * (card + GAP),
    top: GAP + Math.floor(index / columns) * (card + GAP + LABEL_HEIGHT),
  });
  const width = GAP + Math.min(columns, tiles.length) * (card + GAP);
  const height = GAP + Math.ceil(tiles.length / columns) * (card + GAP + LABEL_HEIGHT);
  const cards = tiles.map(({ label }, index) => {
    const { left, top } = corner(index);
    return `<rect x="${left}" y="${top}" width="${card}" height="${card}" rx="${size / 12}" fill="${CARD}"/><text x="${left + 2}" y="${top + card + 14}" font-family="sans-serif" font-size="${size < 100 ? 10 : 13}">${escape(label)}</text>`;
  });
  const pictures = await Promise.all(
    tiles.map(async ({ svg }, index) => {
      if (!svg) return [];
      const { left, top } = corner(index);
      const input = await sharp(Buffer.from(svg)).resize(size, size).png().toBuffer();
      return [{ input, left: left + padding, top: top + padding }];
    }),
  );
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#D9D9E3"/>${cards.join("")}</svg>`;
  await sharp(Buffer.from(ground)).composite(pictures.flat()).png().toFile(file);
  console.log(file);
}
