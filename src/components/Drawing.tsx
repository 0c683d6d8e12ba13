import { memo, type ReactElement, useId } from "react";
import { SvgXml } from "react-native-svg";

import { scopeIds } from "@/pictures/draw";

export const Drawing = memo(function Drawing({ markup }: { markup: string }): ReactElement {
  const scope = useId().replace(/\W/g, "");
  return <SvgXml xml={scopeIds(markup, scope)} width="100%" height="100%" />;
});
