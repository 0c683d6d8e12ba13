export type Size = { width: number; height: number };
export type Rect = Size & { left: number; top: number };

/** Between cards, and around the screen. */
export const GAP = 12;

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

export function isWide({ width, height }: Size): boolean {
  return width > height;
}

export function whole({ width, height }: Size): Rect {
  return { left: 0, top: 0, width, height };
}

/** Cuts `area` in two with a gap between. The first part gets `share` of it. */
export function split(area: Rect, share: number, sideBySide: boolean): [Rect, Rect] {
  const [start, extent] = sideBySide ? (["left", "width"] as const) : (["top", "height"] as const);
  const first = Math.round((area[extent] - GAP) * share);
  return [
    { ...area, [extent]: first },
    { ...area, [start]: area[start] + first + GAP, [extent]: area[extent] - first - GAP },
  ];
}

export function centred({ width, height }: Size, area: Rect): Rect {
  const left = area.left + (area.width - width) / 2;
  return { left, top: area.top + (area.height - height) / 2, width, height };
}

/** Layouts are planned left to right, and flipped for a board that reads the other way. */
export function inReadingOrder(rect: Rect, within: Size, rightToLeft: boolean): Rect {
  return rightToLeft ? { ...rect, left: within.width - rect.left - rect.width } : rect;
}

export function best<Item>(items: Item[], merit: (item: Item) => number): Item {
  return items.reduce((leader, item) => (merit(item) > merit(leader) ? item : leader));
}
