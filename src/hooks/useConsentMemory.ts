import { useState } from "react";

import { updateSettings, useSaved } from "@/store/saved";

export function useConsentMemory(): {
  remembered: boolean;
  saveFailed: boolean;
  onRemember: (remember: boolean) => void;
} {
  const remembered = useSaved(({ data }) => data.settings.rememberConsent);
  const [saveFailed, setSaveFailed] = useState(false);
  return {
    remembered,
    saveFailed,
    onRemember: (rememberConsent) => setSaveFailed(!updateSettings({ rememberConsent })),
  };
}
