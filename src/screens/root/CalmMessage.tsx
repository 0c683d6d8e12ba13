import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/Icon";
import { palette, space, type } from "@/styles/theme";

/** A whole screen that says what happened and what to do. It needs no navigator. */
export function CalmMessage({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.centre}>
      <View style={styles.column}>
        <Icon name="leaf-outline" size={40} colour={palette.heading} />
        <Text role="heading" aria-level={1} style={type.title}>
          {title}
        </Text>
        <Text style={styles.message}>{message}</Text>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.ground },
  centre: {
    flexGrow: 1,
    justifyContent: "center",
    alignItems: "center",
    paddingHorizontal: space.xl,
    paddingVertical: 64,
  },
  column: { width: "100%", maxWidth: 420, gap: space.md },
  message: { ...type.body, color: palette.quietText, marginBottom: space.md },
});
