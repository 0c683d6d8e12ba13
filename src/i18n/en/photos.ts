export const photos = {
  camera: "Camera",
  library: "Photo library",
  preparing: "Preparing the photo…",
  openSettings: "Open Settings",
  denied: {
    camera:
      "Camera access is off. The app needs it to take a photo for this step. Turn it on in Settings, or use the photo library or a built-in picture.",
    library:
      "Photo access is off. The app needs it to use one of your photos. Turn it on in Settings, or use the camera or a built-in picture.",
  },
  noCamera: "The camera couldn't be opened. Use the photo library or a built-in picture.",
  unreadable: "This image couldn't be read. Choose another, such as a JPEG or PNG.",
};
