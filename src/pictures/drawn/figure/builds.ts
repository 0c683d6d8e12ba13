/** Lengths of a body. `head` and `hand` scale their drawings, and `limb` is an arm's radius. */
export type Build = {
  head: number;
  neck: number;
  torso: number;
  chest: number;
  arm: number;
  leg: number;
  limb: number;
  hand: number;
};

export const BUILDS = {
  child: {
    rounded: { head: 1, neck: 2, torso: 53, chest: 22, arm: 50, leg: 58, limb: 6, hand: 1.1 },
    natural: { head: 0.77, neck: 5, torso: 57, chest: 20, arm: 56, leg: 74, limb: 5.4, hand: 1.02 },
  },
  adult: {
    rounded: { head: 0.95, neck: 5, torso: 72, chest: 25, arm: 72, leg: 94, limb: 7, hand: 1.25 },
    natural: { head: 0.76, neck: 9, torso: 80, chest: 25, arm: 80, leg: 114, limb: 6.6, hand: 1.2 },
  },
} satisfies Record<string, Record<"rounded" | "natural", Build>>;
