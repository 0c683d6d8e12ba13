import { usableGatewayUrl } from "@/lib/suggestions/gatewayUrl";

/** Null when this build has no gateway that it may call. */
export function gatewayAddress(): string | null {
  return usableGatewayUrl(process.env.EXPO_PUBLIC_GATEWAY_URL, __DEV__);
}
