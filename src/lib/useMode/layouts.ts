import { type FacePlan, planFace, textWeight } from "./face";
import { best, centred, clamp, GAP, isWide, type Rect, type Size, split, whole } from "./geometry";
import { lineHeightOf, type MeasuredLabel } from "./labelFit";

export type Panel = { area: Rect; headingSize: number; headingHeight: number; card: Size };

/** "Then" grows once "First" is done, and both make room for "All done". */
export function planFirstThen(
  stage: Size,
  phase: "start" | "then" | "finished",
  fontScale: number,
): { panels: Panel[]; allDone: Rect } {
  const wide = isWide(stage);
  const [steps, allDone] = split(whole(stage), wide ? 0.45 : 0.4, wide);
  const areas =
    phase === "finished"
      ? split(steps, 0.5, !wide)
      : split(whole(stage), phase === "then" ? 0.35 : 0.5, wide);
  const wanted = clamp(Math.min(stage.width, stage.height) * 0.07, 20, 44) * fontScale;
  const shortest = Math.min(...areas.map(({ width, height }) => Math.min(width, height)));
  const headingSize = Math.round(clamp(shortest * 0.2, 16, wanted));
  const headingHeight = lineHeightOf(headingSize) + 4;
  const panels = areas.map((area) => {
    const card = { width: area.width, height: area.height - headingHeight };
    return { area, headingSize, headingHeight, card };
  });
  return { panels, allDone };
}

/** The grid that shows every option at once, as large as can be. A short last row is centred. */
export function planChoices(
  labels: MeasuredLabel[],
  stage: Size,
  fontScale: number,
): { cards: Rect[]; face: FacePlan } {
  const grids = labels.map((_, index) => {
    const columns = index + 1;
    const rows = Math.ceil(labels.length / columns);
    const width = Math.floor((stage.width + GAP) / columns) - GAP;
    const height = Math.min(Math.floor((stage.height + GAP) / rows) - GAP, Math.round(width * 1.4));
    return { columns, rows, width, height, face: planFace(labels, { width, height }, fontScale) };
  });
  const { columns, rows, width, height, face } = best(grids, (grid) =>
    grid.face.merit > 0 ? grid.face.picture * grid.face.fontSize ** textWeight(fontScale) : 0,
  );
  const cards = labels.map((_, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, labels.length - row * columns);
    const block = { width: inRow * (width + GAP) - GAP, height: rows * (height + GAP) - GAP };
    const { left, top } = centred(block, whole(stage));
    return {
      left: left + (index % columns) * (width + GAP),
      top: top + row * (height + GAP),
      width,
      height,
    };
  });
  return { cards, face };
}

/** One card, with a row of dots under it that always fits. */
export function planPage(stage: Size, count: number): { card: Rect; dots: Rect; pitch: number } {
  const row = clamp(Math.min(stage.width, stage.height) * 0.1, 28, 52);
  const height = Math.min(stage.height - row, stage.width * 1.35);
  const width = Math.min(stage.width, height * 2);
  const block = centred({ width, height: height + row }, whole(stage));
  return {
    card: { ...block, height },
    dots: { ...block, top: block.top + height, height: row },
    pitch: Math.min(row * 0.8, width / count),
  };
}
