/** This device, or a private IPv4 address such as a developer's computer or an emulator's host. */
const LOCAL_HOST =
  /^(localhost|[\w-]+\.local|\[::1\]|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** The gateway that a phone may call: HTTPS, or plain HTTP to a local address in development. */
export function usableGatewayUrl(
  configured: string | undefined,
  development: boolean,
): string | null {
  let url: URL;
  try {
    url = new URL(configured ?? "");
  } catch {
    return null;
  }
  const local = development && url.protocol === "http:" && LOCAL_HOST.test(url.hostname);
  if (url.protocol !== "https:" && !local) return null;
  if (url.username || url.password || url.search || url.hash) return null;
  return url.origin + url.pathname.replace(/\/+$/, "");
}
