// Instances outlive a module reset, as files outlive a restart. See test/phone/device.js.
jest.mock("react-native-mmkv", () => {
  const { storage } = require("../device");
  return {
    createMMKV({ id }) {
      const own = () => [...storage.entries.keys()].filter((key) => key.startsWith(`${id}\\`));
      return {
        getString: (key) => storage.entries.get(`${id}\\${key}`),
        set(key, value) {
          if (storage.writesLeft-- <= 0) throw new Error(`Failed to set value for key "${key}"!`);
          storage.entries.set(`${id}\\${key}`, value);
        },
        getAllKeys: () => own().map((key) => key.slice(id.length + 1)),
        clearAll: () => own().forEach((key) => storage.entries.delete(key)),
      };
    },
  };
});
