import type { ReactElement } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";

import { palette } from "@/styles/theme";

/** `progress` runs from 0 to 1. The bar steps and never sweeps, so it needs no reduced motion. */
export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        animated={false}
        progress={progress}
        width={null}
        height={8}
        borderWidth={0}
        color={palette.primary}
        unfilledColor={palette.line}
      />
    </View>
  );
}
