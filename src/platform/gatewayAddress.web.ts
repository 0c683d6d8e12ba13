import { usableGatewayUrl } from "@/lib/suggestions/gatewayUrl";

/** Empty for the page's own origin, which is the default. */
export function gatewayAddress(): string | null {
  const configured = process.env.EXPO_PUBLIC_GATEWAY_URL;
  return configured ? usableGatewayUrl(configured, __DEV__) : "";
}
