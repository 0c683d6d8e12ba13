jest.mock("expo-keep-awake", () => {
  const locks = new Set();
  return {
    locks,
    activateKeepAwakeAsync: jest.fn(async (tag) => void locks.add(tag)),
    deactivateKeepAwake: jest.fn(async (tag) => {
      if (!locks.delete(tag))
        throw new Error(`The wake lock with tag ${tag} has not activated yet`);
    }),
  };
});
