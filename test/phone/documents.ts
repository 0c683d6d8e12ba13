import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { disk } from "./disk";

/** The next file picker returns a cached copy of these bytes, under an unhelpful media type. */
export function chooseDocument(bytes: Uint8Array): void {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    const uri = disk.putInCache("DocumentPicker/chosen", bytes);
    const asset = { uri, name: "chosen", mimeType: "application/octet-stream", lastModified: 0 };
    return { canceled: false, assets: [asset] };
  });
}

/** The file that the share sheet was last given. */
export function lastShared(): { name: string; bytes: Uint8Array } {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return { name: uri.split("/").pop()!, bytes: disk.read(uri)! };
}
