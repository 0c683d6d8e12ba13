import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { readPress } from "@/components/press";
import type { Rect } from "@/lib/useMode/geometry";

import { Control } from "./Control";
import type { Stage } from "./stage";

export const MoveButton = memo(function MoveButton({
  kind,
  icon,
  rect,
  disabled,
  onMove,
}: {
  kind: "previous" | "next" | "reset";
  icon: IconName;
  rect: Rect;
  disabled?: boolean;
  onMove: Stage["onMove"];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Control
      label={t(`useMode.${kind}`)}
      icon={icon}
      rect={rect}
      disabled={disabled}
      onPress={(event) => onMove({ kind }, readPress(event))}
    />
  );
});
