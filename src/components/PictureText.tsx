import type { ReactElement } from "react";
import { Platform, type StyleProp, Text, type TextStyle } from "react-native";

/**
 * Lettering that stands in for a picture and keeps a picture's size. In a browser the style sheet
 * draws it, so that it is not taken for the label of the control around it.
 */
export function PictureText({
  text,
  style,
}: {
  text: string;
  style: StyleProp<TextStyle>;
}): ReactElement {
  const content = Platform.OS === "web" ? { dataSet: { pictureText: text } } : { children: text };
  return <Text allowFontScaling={false} numberOfLines={3} style={style} {...content} />;
}
