import { memo, type ReactElement, useId } from "react";

import { scopeIds } from "@/pictures/draw";

const FILL = { display: "grid", gridTemplate: "100% / 100%", width: "100%", height: "100%" };

/**
 * A browser reads SVG itself, far quicker than React builds it element by element. The markup
 * is always the library's own, and never holds a user's text.
 */
export const Drawing = memo(function Drawing({ markup }: { markup: string }): ReactElement {
  const scope = useId().replace(/\W/g, "");
  return <div style={FILL} dangerouslySetInnerHTML={{ __html: scopeIds(markup, scope) }} />;
});
