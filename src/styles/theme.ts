import type { TextStyle } from "react-native";

export const palette = {
  ground: "#14162D",
  surface: "#1D2038",
  field: "#0F1024",
  line: "#2A2E4C",
  /** The edge of a control, at 3:1 against every ground. */
  outline: "#71769B",
  text: "#F5F5F7",
  quietText: "#B9BDD0",
  heading: "#A99BFF",
  primary: "#F3EFC8",
  onPrimary: "#14162D",
  danger: "#FFB3AB",
  pictureCard: "#FAF8F0",
  onPictureCard: "#232738",
  placeholder: "#C9CBD6",
  veil: "rgba(20, 22, 45, 0.82)",
  scrim: "#000000",
} as const;

/** Use Mode has no accent colour. */
export const quietPalette = {
  ground: "#232738",
  control: "#31354A",
  text: "#D9DBE6",
  card: "#EFECE2",
  onCard: "#232738",
  doneCard: "#3A3F56",
  check: "#9CC7A4",
} as const;

export const radius = { tile: 12, card: 16, button: 18, sheet: 36, round: 999 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const size = { target: 48, quietTarget: 64, button: 54, column: 720 } as const;

/** The floating header has a fixed height, so its text grows only this many times. */
export const HEADER_TEXT_SCALE = 1.6;

/** A phone scales every font by itself. A browser applies its reader's text size only to rem. */
export function textSize(points: number, mostScale = 4): number {
  const inBrowser = `min(${points / 16}rem, ${points * mostScale}px)`;
  return process.env.EXPO_OS === "web" ? (inBrowser as unknown as number) : points;
}

export const type = {
  title: { fontSize: textSize(20), fontWeight: "700", color: palette.text },
  strong: { fontSize: textSize(16), fontWeight: "700", color: palette.text },
  body: { fontSize: textSize(16), color: palette.text },
  quiet: { fontSize: textSize(14), color: palette.quietText },
  heading: { fontSize: textSize(13), fontWeight: "700", color: palette.heading },
  error: { fontSize: textSize(14), color: palette.danger },
} as const satisfies Record<string, TextStyle>;
