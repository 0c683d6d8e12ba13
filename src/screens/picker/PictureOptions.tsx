import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ConsentDetails } from "@/components/ConsentDetails";
import { Notice } from "@/components/Notice";
import { OptionsSummary } from "@/components/OptionsSummary";
import { ProgressBar } from "@/components/ProgressBar";
import { Sheet } from "@/components/Sheet";
import { StyleChooser } from "@/components/StyleChooser";
import type { Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";
import { useConsentMemory } from "@/hooks/useConsentMemory";
import { useSuggestionBlock } from "@/hooks/useSuggestionBlock";
import type { DraftStep } from "@/lib/boards/draft";
import { failureOf } from "@/lib/suggestions/job";
import { conceptFor } from "@/pictures/catalogue";
import { askForPicture, pictureJob } from "@/store/draftJobs";

type Props = {
  step: DraftStep;
  style: PictureStyle;
  likeness: Likeness | null;
  onStyle: (style: PictureStyle) => void;
};

export function PictureOptionsButton({
  style,
  onPress,
}: {
  style: PictureStyle;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const summary = t("picker.optionsSummary", { style: t(`styles.${style}`) });
  return <OptionsSummary label={t("picker.options")} summary={summary} onPress={onPress} />;
}

/** This step's style, and one picture from the gateway in that style. */
export function PictureOptionsSheet({
  onGenerated,
  onClose,
  ...choices
}: Props & { onGenerated: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { state, plan } = pictureJob.useJob();
  const memory = useConsentMemory();

  useEffect(() => pictureJob.cancel, []);
  useEffect(() => {
    if (state !== "done") return;
    onClose();
    onGenerated();
  }, [state, onClose, onGenerated]);

  if (state === "consent" && plan) {
    return (
      <Sheet title={t("consent.title")} onClose={onClose}>
        <ConsentDetails
          plan={plan}
          {...memory}
          onConfirm={pictureJob.confirm}
          onCancel={pictureJob.cancel}
        />
      </Sheet>
    );
  }
  if (state === "images") {
    const title = t("picker.generating", { label: plan?.text });
    return (
      <Sheet title={title} onClose={onClose}>
        <ProgressBar label={title} progress={0.5} />
        <Button kind="secondary" label={t("common.cancel")} onPress={pictureJob.cancel} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("picker.options")} onClose={onClose}>
      <Choices {...choices} />
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}

function Choices({ step, style, likeness, onStyle }: Props): ReactElement {
  const { t } = useTranslation();
  const block = useSuggestionBlock();
  const failure = pictureJob.useJob(({ slots }) => failureOf(slots[0]));
  const [unsendable, setUnsendable] = useState(false);
  return (
    <>
      <StyleChooser
        heading={t("picker.styleHeading")}
        previewKey={conceptFor(step.picture?.builtinKey ?? "")?.key}
        value={style}
        likeness={likeness}
        onChange={onStyle}
      />
      <Notice tone="info" text={block && t(`suggest.${block}`)} />
      <Notice
        text={
          unsendable ? t("picker.needsLabel") : failure && t(`suggest.pictureFailure.${failure}`)
        }
      />
      <Button
        kind="secondary"
        icon="sparkles"
        label={t("picker.generate")}
        disabled={block !== null}
        onPress={() => setUnsendable(!askForPicture(step.id, style))}
      />
    </>
  );
}
