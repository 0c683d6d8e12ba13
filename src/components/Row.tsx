import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { palette, radius, size, space, type } from "@/styles/theme";

import { DetailedTouchable } from "./DetailedTouchable";
import { Icon, type IconName } from "./Icon";

type RowProps = {
  label: string;
  /** A quiet second line. */
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
};

function BaseRow({
  label,
  detail,
  icon,
  leading,
  danger,
  children,
  ...control
}: RowProps & {
  role?: "radio" | "switch";
  "aria-label"?: string;
  "aria-checked"?: boolean;
  children?: ReactNode;
  onPress: () => void;
}): ReactElement {
  return (
    <DetailedTouchable aria-label={label} detail={detail} style={styles.row} {...control}>
      {icon ? <Icon name={icon} colour={danger ? palette.danger : palette.heading} /> : leading}
      <View style={styles.words}>
        <Text style={[type.body, danger && styles.danger]}>{label}</Text>
        {detail !== undefined && <Text style={type.quiet}>{detail}</Text>}
      </View>
      {children}
    </DetailedTouchable>
  );
}

/** An action, or with `value` an option that opens a list. */
export function Row({
  value,
  ...row
}: RowProps & { value?: string; onPress: () => void }): ReactElement {
  if (value === undefined) return <BaseRow {...row} />;
  return (
    <BaseRow {...row} aria-label={`${row.label}, ${value}`}>
      <Text style={styles.value}>{value}</Text>
      <Icon name="chevron-forward" size={18} colour={palette.quietText} />
    </BaseRow>
  );
}

export function RadioRow({
  checked,
  ...row
}: RowProps & { checked: boolean; onPress: () => void }): ReactElement {
  return (
    <BaseRow {...row} role="radio" aria-checked={checked}>
      <Icon
        name={checked ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        colour={checked ? palette.primary : palette.outline}
      />
    </BaseRow>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  return (
    <BaseRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </BaseRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  danger: { color: palette.danger },
  value: { ...type.quiet, flexShrink: 1, maxWidth: "50%" },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.line,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.quietText },
  thumbOn: { backgroundColor: palette.onPrimary },
});
