import type { Press } from "@/components/press";
import type { ShownBoard } from "@/lib/boards/lookup";
import type { Size } from "@/lib/useMode/geometry";
import type { MeasuredLabel } from "@/lib/useMode/labelFit";
import type { Move } from "@/lib/useMode/session";

/** What every layout works from. No tap changes it, so it never re-renders a card. */
export type Stage = ShownBoard & {
  size: Size;
  labels: MeasuredLabel[];
  fontScale: number;
  rightToLeft: boolean;
  onMove: (move: Move, press: Press) => void;
};
