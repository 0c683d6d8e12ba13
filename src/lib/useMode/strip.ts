import { type FacePlan, planFace } from "./face";
import { clamp, GAP, isWide, type Rect, type Size, split, whole } from "./geometry";
import { type MeasuredLabel, READABLE_FONT } from "./labelFit";

/** Room around the cards for the ring on the current one. */
export const STRIP_EDGE = 8;

export type StripPlan = {
  horizontal: boolean;
  window: Rect;
  allDone: Rect;
  content: Size;
  cards: Rect[];
  face: FacePlan;
  /** Along the strip: from one card to the next, what shows at once, and how far it scrolls. */
  pitch: number;
  visible: number;
  furthest: number;
};

/** Steps fill the stage when they can, and otherwise scroll with part of a card showing. */
export function planStrip(
  labels: MeasuredLabel[],
  stage: Size,
  finished: boolean,
  fontScale: number,
): StripPlan {
  const horizontal = isWide(stage);
  const [shortened, allDone] = split(whole(stage), 0.5, horizontal);
  const area = finished ? shortened : whole(stage);
  const window = {
    left: -STRIP_EDGE,
    top: -STRIP_EDGE,
    width: area.width + 2 * STRIP_EDGE,
    height: area.height + 2 * STRIP_EDGE,
  };
  const [along, across] = horizontal ? [area.width, area.height] : [area.height, area.width];

  const least = horizontal ? clamp(across * 0.4, 140, 240) : clamp(across * 0.28, 92, 160);
  const room = (along + GAP) / ((finished ? Math.max(72, least * 0.7) : least) + GAP);
  const longest = Math.min(along, across * 1.35);
  const sized = (shown: number): { card: Size; face: FacePlan } => {
    const length = Math.floor(Math.min(longest, (along + GAP) / shown - GAP));
    const card = horizontal
      ? { width: length, height: Math.floor(Math.min(across, length * 1.6)) }
      : { width: across, height: length };
    return { card, face: planFace(labels, card, fontScale) };
  };

  let shown = labels.length <= room ? labels.length : Math.max(1, Math.floor(room - 0.4) + 0.4);
  let { card, face } = sized(shown);
  // Long labels and large text show fewer steps at once instead of shrinking.
  while (shown > 1 && (face.fontSize < READABLE_FONT * fontScale || face.picture < 56)) {
    shown = Math.max(1, Math.ceil(shown - 1.5) + 0.4);
    ({ card, face } = sized(shown));
  }

  const pitch = (horizontal ? card.width : card.height) + GAP;
  const length = Math.max(along, labels.length * pitch - GAP);
  const start = STRIP_EDGE + (length - (labels.length * pitch - GAP)) / 2;
  const cards = labels.map((_, index) =>
    horizontal
      ? { ...card, left: start + index * pitch, top: STRIP_EDGE + (across - card.height) / 2 }
      : { ...card, left: STRIP_EDGE, top: start + index * pitch },
  );
  const content = {
    width: horizontal ? length + 2 * STRIP_EDGE : window.width,
    height: horizontal ? window.height : length + 2 * STRIP_EDGE,
  };
  const furthest = length - along;
  return { horizontal, window, allDone, content, cards, face, pitch, visible: along, furthest };
}

/** Where to scroll so that a step shows, and the next if there is room. It stays put if it can. */
export function offsetShowing(plan: StripPlan, index: number, offset: number): number {
  const start = Math.min(index, plan.cards.length - 1) * plan.pitch;
  const end = start + 2 * plan.pitch - GAP;
  return clamp(Math.min(start, Math.max(offset, end - plan.visible)), 0, plan.furthest);
}

/** How many steps, counted from the first, have come into view by this offset. */
export function stepsReached(plan: StripPlan, offset: number): number {
  return Math.ceil((offset + plan.visible + STRIP_EDGE) / plan.pitch);
}
