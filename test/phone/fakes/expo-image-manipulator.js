// Works on real pixels with sharp. Like the real one, it turns an image upright as it loads it,
// refuses a crop outside the image, and saves to the cache.
jest.mock("expo-image-manipulator", () => {
  const { disk } = require("expo-file-system");
  const sharp = (input) => require("sharp")(Buffer.from(input));

  function manipulate(uri) {
    const steps = [(image) => image.rotate()];
    const add = (step) => (steps.push(step), context);
    const context = {
      crop: ({ originX: left, originY: top, ...size }) =>
        add((image) => image.extract({ left, top, ...size })),
      resize: (size) => add((image) => image.resize({ ...size, fit: "fill" })),
      release() {},
      async renderAsync() {
        let pixels = disk.read(uri);
        for (const step of steps) pixels = await step(sharp(pixels)).png().toBuffer();
        const { width, height } = await sharp(pixels).metadata();
        const saveAsync = async ({ format }) => {
          const bytes = await sharp(pixels).toFormat(format).toBuffer();
          return { uri: disk.putInCache(`ImageManipulator/saved.${format}`, bytes), width, height };
        };
        return { width, height, saveAsync, release() {} };
      },
    };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg", PNG: "png" } };
});
