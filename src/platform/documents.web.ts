import { getDocumentAsync } from "expo-document-picker";

export async function pickDocument(maxBytes: number): Promise<Uint8Array | "tooLarge" | null> {
  const asset = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return asset.file.size > maxBytes ? "tooLarge" : new Uint8Array(await asset.file.arrayBuffer());
}
