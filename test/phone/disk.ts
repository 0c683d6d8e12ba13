/** The switches of the in-memory expo-file-system. */
export const { disk } = jest.requireMock<{
  disk: {
    /** An empty disk on which every write works. */
    reset(): void;
    /** Makes the nth write from now fail half-way, once. */
    failWrite(nth: number): void;
    /** Gives the document folder a new address, as an iOS app update does. */
    moveDocuments(): void;
    /** Relative paths of the files in the document folder, and in the cache. */
    documents(): string[];
    cached(): string[];
    /** The files in the folder that the folder picker returns. */
    chosen(): string[];
    read(uri: string): Uint8Array | null;
    /** Adds a file as another native module would, and returns its address. */
    putInCache(path: string, bytes: Uint8Array): string;
  };
}>("expo-file-system");
