// Cancels unless a test has chosen a file with test/phone/documents.ts.
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
