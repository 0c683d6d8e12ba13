import { memo, type ReactElement, useId } from "react";

import { scopeIds } from "@/pictures/draw";

const FILL = {
  display: "grid",
  gridTemplate: "100% / 100%",
  width: "100%",
  height: "100%",
  // A picture that is scrolled out of sight is neither laid out nor painted.
  contentVisibility: "auto",
  // Finding what a finger touched then skips its hundreds of paths.
  pointerEvents: "none",
} as const;

/**
 * A browser reads SVG itself, far quicker than React builds it element by element. The markup
 * is always the library's own, and never holds a user's text.
 */
export const Drawing = memo(function Drawing({ markup }: { markup: string }): ReactElement {
  const scope = useId().replace(/\W/g, "");
  return <div style={FILL} dangerouslySetInnerHTML={{ __html: scopeIds(markup, scope) }} />;
});
