import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { palette, radius, size, space, type } from "@/styles/theme";

import { Section } from "./Group";
import { Notice } from "./Notice";

/** A text box with its error beneath. `label` is shown as a heading unless `bare`. */
export function Field({
  label,
  bare = false,
  error,
  trailing,
  style,
  ...input
}: Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  bare?: boolean;
  error?: string | null | false;
  trailing?: ReactNode;
}): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Section heading={bare ? undefined : label}>
      <View style={[styles.box, Boolean(error) && styles.invalid, focused && styles.focused]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          keyboardAppearance="dark"
          placeholderTextColor={palette.quietText}
          style={[styles.input, style]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {trailing}
      </View>
      <Notice text={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.field,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  focused: { outlineColor: palette.heading, outlineStyle: "solid", outlineWidth: 2 },
  invalid: { borderColor: palette.danger },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
    // The box shows the focus, for its button too.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
