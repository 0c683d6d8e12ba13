import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Rect } from "@/lib/useMode/geometry";
import type { Voice } from "@/lib/useMode/voices";
import { findVoice, speak, stopSpeaking } from "@/platform/speech";
import { useSaved } from "@/store/saved";

import { Control } from "./Control";

/** Shows only while voice is on, a voice fits the language and there is something to say. */
export function SpeakButton({
  words,
  language,
  rect,
}: {
  words: string;
  language: string;
  rect: Rect;
}): ReactElement | null {
  const { t } = useTranslation();
  const { voiceOn, speechRate } = useSaved(({ data }) => data.settings);
  const [voice, setVoice] = useState<Voice | null>(null);
  useEffect(() => (voiceOn ? findVoice(language, setVoice) : undefined), [language, voiceOn]);
  useEffect(() => (voice && voiceOn ? stopSpeaking : undefined), [voice, voiceOn]);

  if (!voiceOn || !voice || !words) return null;
  return (
    <Control
      label={t("useMode.speak")}
      icon="volume-high-outline"
      rect={rect}
      onPress={() => speak(words, voice, speechRate)}
    />
  );
}
