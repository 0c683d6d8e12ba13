// The "PDF" holds the markup that it was made from, so that tests can read it.
jest.mock("expo-print", () => {
  const { disk } = require("expo-file-system");
  let made = 0;
  return {
    printToFileAsync: jest.fn(async ({ html }) => ({
      uri: disk.putInCache(`Print/${++made}.pdf`, Buffer.from(`%PDF ${html}`)),
      numberOfPages: 1,
    })),
    printAsync: jest.fn(async ({ uri }) => {
      if (!disk.read(uri)) throw new Error(`Nothing to print at ${uri}`);
    }),
  };
});
