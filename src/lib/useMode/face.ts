import { best, clamp, type Size } from "./geometry";
import { fitLabel, fontSizesFrom, type MeasuredLabel, wrapLabels } from "./labelFit";

/** How a card shares its room between picture, label and the mark that shows its state. */
export type FacePlan = {
  /** Picture, label and mark in a row. Otherwise the label is under the picture. */
  beside: boolean;
  padding: number;
  mark: number;
  picture: number;
  fontSize: number;
  label: Size;
  /** The room for a label that has no picture, clear of the mark. */
  words: Size;
  largestWords: number;
  /** Zero when the labels do not fit. */
  merit: number;
};

/** Shares of a row that its picture may take. */
const PICTURE_SHARES = [0.55, 0.45, 0.36, 0.28, 0.2];

/** Someone who has enlarged their text gives up a little more of the picture for it. */
export const textWeight = (fontScale: number): number => Math.max(1, fontScale) ** 0.25;

/** One plan for cards of this size, so that their pictures and labels line up. */
export function planFace(labels: MeasuredLabel[], card: Size, fontScale: number): FacePlan {
  const shortSide = Math.min(card.width, card.height);
  const padding = Math.round(clamp(shortSide * 0.05, 6, 28));
  const mark = Math.round(clamp(shortSide * 0.17, 28, 64));
  const width = card.width - 2 * padding;
  const height = card.height - 2 * padding;
  const wanted = clamp(Math.sqrt(card.width * card.height) * 0.12, 18, 64) * fontScale;
  const largestWords = Math.max(wanted, clamp(shortSide * 0.28, 24, 120) * fontScale);
  const shared = { padding, mark, largestWords };

  const merit = (picture: number, fontSize: number, splitsWord: boolean): number =>
    Math.max(0, picture) * (fontSize / wanted) ** textWeight(fontScale) * (splitsWord ? 0.55 : 1);

  const stacked = (fontSize: number): FacePlan => {
    const text = wrapLabels(labels, width, fontSize);
    const picture = Math.floor(Math.min(width, height - text.height - padding / 2));
    return {
      ...shared,
      beside: false,
      picture: Math.max(0, picture),
      fontSize,
      label: { width, height: text.height },
      words: { width, height: Math.max(text.height, height - 2 * mark) },
      merit: merit(picture, fontSize, text.splitsWord),
    };
  };

  const beside = (fontSize: number, share: number): FacePlan => {
    const picture = Math.floor(Math.min(height, width * share));
    const words = { width: width - mark - 3 * padding, height };
    const label = { width: words.width - picture - padding, height };
    const text = wrapLabels(labels, label.width, fontSize);
    const fits = label.width >= 3 * fontSize && text.height <= height;
    // A picture over its label is the familiar card, so a row has to be clearly better.
    const worth = fits ? 0.85 * merit(picture, fontSize, text.splitsWord) : 0;
    return { ...shared, beside: true, picture, fontSize, label, words, merit: worth };
  };

  const shares = card.width > card.height * 1.3 ? PICTURE_SHARES : [];
  const plans = fontSizesFrom(wanted)
    .reverse()
    .flatMap((size) => [stacked(size), ...shares.map((share) => beside(size, share))]);
  return best(plans, (plan) => plan.merit);
}

export function wordsFontSize(label: MeasuredLabel, plan: FacePlan): number {
  return fitLabel(label, plan.words, plan.largestWords);
}
