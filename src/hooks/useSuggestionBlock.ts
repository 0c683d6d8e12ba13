import { useEffect, useState } from "react";

import { gatewayAddress } from "@/platform/gatewayAddress";
import { watchOffline } from "@/platform/network";

/** Why the gateway cannot be called just now, if it cannot. */
export function useSuggestionBlock(): "noGateway" | "offline" | null {
  const [offline, setOffline] = useState(false);
  useEffect(() => watchOffline(setOffline), []);
  if (gatewayAddress() === null) return "noGateway";
  return offline ? "offline" : null;
}
