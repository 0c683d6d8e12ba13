import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Touchable, type TouchableProps, touchStyles } from "./Touchable";

/**
 * A control that shows a detail, such as its current value, and is described by it. A browser
 * counts all text inside a control as its label, so there the control lies over its content.
 */
export function DetailedTouchable({
  detail,
  style,
  children,
  ...control
}: TouchableProps & { detail: string | undefined }): ReactElement {
  const [pressed, setPressed] = useState(false);
  if (Platform.OS !== "web" || detail === undefined) {
    return (
      <Touchable accessibilityHint={detail} style={style} {...control}>
        {children}
      </Touchable>
    );
  }

  const { borderRadius, borderWidth = 0 } = StyleSheet.flatten(style);
  return (
    <View style={[style, pressed && touchStyles.pressed, control.disabled && touchStyles.disabled]}>
      <View aria-hidden style={styles.content}>
        {children}
      </View>
      <Touchable
        accessibilityHint={detail}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={[styles.control, { inset: -borderWidth, borderRadius }]}
        {...control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { display: "contents" },
  control: { position: "absolute" },
});
