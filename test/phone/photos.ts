type Photo = { bytes: Uint8Array; mimeType: string };

/** The switches of the fake expo-image-picker. */
export const { picker } = jest.requireMock<{
  picker: {
    reset(): void;
    cameraAllowed: boolean;
    /** What the camera or library gives next. Null cancels. */
    next: Photo | Error | null;
    /** A photo taken while Android had ended the app. */
    pending: Photo | null;
  };
}>("expo-image-picker");
