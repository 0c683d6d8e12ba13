import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { type PhotoProblem, type PhotoSource, pickPhoto } from "@/platform/photos";
import { space } from "@/styles/theme";

const ICONS = { camera: "camera-outline", library: "images-outline" } as const;

export function PhotoSources({
  onPhoto,
  onBeforeCamera,
}: {
  onPhoto: (localPath: string) => void;
  onBeforeCamera: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [preparing, setPreparing] = useState(false);
  const [failure, setFailure] = useState<{ source: PhotoSource; problem: PhotoProblem }>();

  async function pick(source: PhotoSource): Promise<void> {
    setFailure(undefined);
    const result = await pickPhoto(source, { onBeforeCamera, onPicked: () => setPreparing(true) });
    setPreparing(false);
    if (!result) return;
    if ("problem" in result) setFailure({ source, ...result });
    else onPhoto(result.localPath);
  }

  const message =
    failure &&
    {
      denied: t(`photos.denied.${failure.source}`),
      noCamera: t("photos.noCamera"),
      unreadable: t("photos.unreadable"),
      notSaved: t("common.couldNotSave"),
    }[failure.problem];

  return (
    <View style={styles.sources}>
      <View style={styles.row}>
        {(["camera", "library"] as const).map((source) => (
          <Button
            key={source}
            compact
            kind="secondary"
            icon={ICONS[source]}
            label={t(`photos.${source}`)}
            disabled={preparing}
            onPress={() => void pick(source)}
            style={styles.button}
          />
        ))}
      </View>
      <Notice tone="info" text={preparing && t("photos.preparing")} />
      <Notice text={message} />
      {failure?.problem === "denied" && (
        <Button
          compact
          kind="secondary"
          role="link"
          icon="settings-outline"
          label={t("photos.openSettings")}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
