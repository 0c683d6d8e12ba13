// As on iOS, the camera refuses to open until its permission has been asked for and granted.
// Tests steer it through test/phone/photos.ts.
jest.mock("expo-image-picker", () => {
  const { disk } = require("expo-file-system");
  const picker = {
    reset: () =>
      Object.assign(picker, { cameraAllowed: true, granted: false, next: null, pending: null }),
  };
  picker.reset();

  function resultFor(photo) {
    if (photo instanceof Error) throw photo;
    if (!photo) return { canceled: true, assets: null };
    const uri = disk.putInCache("ImagePicker/picked", photo.bytes);
    return { canceled: false, assets: [{ uri, mimeType: photo.mimeType, width: 0, height: 0 }] };
  }

  return {
    picker,
    requestCameraPermissionsAsync: async () => ({
      granted: (picker.granted = picker.cameraAllowed),
    }),
    launchCameraAsync: jest.fn(async () => {
      if (picker.granted) return resultFor(picker.next);
      throw Object.assign(new Error("No permission"), { code: "ERR_MISSING_CAMERA_PERMISSION" });
    }),
    launchImageLibraryAsync: jest.fn(async () => resultFor(picker.next)),
    getPendingResultAsync: async () => {
      const { pending } = picker;
      picker.pending = null;
      return pending && resultFor(pending);
    },
  };
});
