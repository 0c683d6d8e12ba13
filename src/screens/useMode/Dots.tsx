import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Rect } from "@/lib/useMode/geometry";
import { quietPalette, radius } from "@/styles/theme";

/** Done steps are filled, coming ones are hollow, and the one that shows is larger. */
export function Dots({
  done,
  page,
  rect,
  pitch,
  rightToLeft,
}: {
  done: boolean[];
  page: number;
  rect: Rect;
  pitch: number;
  rightToLeft: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const total = done.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("useMode.progress")}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done.filter(Boolean).length}
      aria-valuetext={t("useMode.position", { number: Math.min(page + 1, total), total })}
      style={[styles.row, rect, rightToLeft && styles.fromRight]}
    >
      {done.map((filled, index) => (
        <Dot key={index} filled={filled} current={index === page} pitch={pitch} />
      ))}
    </View>
  );
}

const Dot = memo(function Dot({
  filled,
  current,
  pitch,
}: {
  filled: boolean;
  current: boolean;
  pitch: number;
}): ReactElement {
  const side = Math.round(pitch * (current ? 0.85 : 0.52));
  const shape = {
    width: side,
    height: side,
    marginHorizontal: (pitch - side) / 2,
    borderWidth: Math.max(1, Math.round(side / 6)),
  };
  return <View style={[styles.dot, shape, filled && styles.filled]} />;
});

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 6,
  },
  fromRight: { flexDirection: "row-reverse" },
  dot: { borderRadius: radius.round, borderColor: quietPalette.text },
  filled: { borderColor: quietPalette.check, backgroundColor: quietPalette.check },
});
