/** Everything that a drawing needs. See docs/drawing.md. */
export type { Arm } from "./figure/arms";
export { OUTFITS, type Outfit } from "./figure/clothes";
export { FACES, type Expression } from "./figure/expressions";
export type { Figure } from "./figure/figure";
export { looseHand } from "./figure/hands";
export { skinShape } from "./figure/looks";
export type { Drawings, Stage } from "./figure/stage";
export * from "./paint/arrange";
export * from "./paint/colours";
export * from "./paint/paths";
export * from "./paint/points";
export * from "./paint/shapes";
export * from "./props/furniture";
export * from "./props/marks";
export * from "./props/things";
