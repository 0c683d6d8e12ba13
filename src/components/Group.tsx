import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { palette, radius, space, type } from "@/styles/theme";

/** A small violet heading over its content. */
export function Section({
  heading,
  children,
}: {
  heading?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      {heading !== undefined && (
        <Text role="heading" aria-level={2} style={styles.heading}>
          {heading}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A bordered card of rows, with a line between them. */
export function Group({
  heading,
  radioName,
  children,
}: {
  heading?: string;
  /** Makes the card a radio group of this name. */
  radioName?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Section heading={heading}>
      <View role={radioName ? "radiogroup" : undefined} aria-label={radioName} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

/** Lines of text inside a group. */
export function GroupText({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.text}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { ...type.heading, paddingHorizontal: space.xs },
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  line: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.line },
  text: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});
