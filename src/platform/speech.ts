import * as Speech from "expo-speech";

import { chooseVoice, type Voice } from "@/lib/useMode/voices";

/** An engine that is still starting lists no voices, or only some. */
const RETRY_AFTER_MS = [250, 500, 1000, 2000, 4000, 8000];

/** Calls `onFound` once a voice on the device fits, which may be never. The result gives up. */
export function findVoice(language: string, onFound: (voice: Voice) => void): () => void {
  let wanted = true;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const look = async (attempt: number): Promise<void> => {
    const voice = chooseVoice(await Speech.getAvailableVoicesAsync().catch(() => []), language);
    if (!wanted) return;
    const delay = RETRY_AFTER_MS[attempt];
    if (voice) onFound(voice);
    else if (delay) retry = setTimeout(() => void look(attempt + 1), delay);
  };
  void look(0);
  return () => {
    wanted = false;
    clearTimeout(retry);
  };
}

/** Names the voice, because Android falls back to the device's language on a tag alone. */
export function speak(text: string, voice: Voice, rate: number): void {
  stopSpeaking();
  Speech.speak(text, { voice: voice.identifier, language: voice.language, rate });
}

export function stopSpeaking(): void {
  Speech.stop().catch(() => {});
}
