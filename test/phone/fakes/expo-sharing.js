// Shares one existing file at a time, and resolves with nothing whatever the user chose.
jest.mock("expo-sharing", () => {
  const { disk } = require("expo-file-system");
  let sharing = false;
  return {
    shareAsync: jest.fn(async (uri) => {
      if (sharing) throw new Error("Another share request is being processed now.");
      if (!disk.read(uri)) throw new Error(`Nothing to share at ${uri}`);
      sharing = true;
      await Promise.resolve();
      sharing = false;
    }),
  };
});
