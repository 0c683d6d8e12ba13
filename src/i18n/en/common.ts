export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  done: "Done",
  save: "Save",
  language: "Language",
  boardType: "Board type",
  couldNotSave: "Couldn't save. Check that this device has free space, then try again.",
  tooLong_one: "Too long by {{count}} character. The limit is {{max}}.",
  tooLong_other: "Too long by {{count}} characters. The limit is {{max}}.",
  discardTitle: "Discard your changes?",
  discardMessage: "They have not been saved.",
  discard: "Discard",
  keepEditing: "Keep editing",
};

export const boardTypes = {
  firstThen: { name: "First/then", about: "Two steps: this first, then that" },
  routine: { name: "Routine", about: "Up to 20 steps in order" },
  choice: { name: "Choice", about: "2 to 6 options to pick from" },
  calm: { name: "Calm", about: "Up to 10 cards, one at a time" },
};

export const styles = {
  heading: "Picture style",
  illustration: "Illustration",
  pictogram: "Pictogram",
  realistic: "Realistic",
  realisticNote:
    "Built-in realistic pictures are drawings. Photographic ones come from the camera or an AI image model.",
};

export const recovery = {
  errorTitle: "Something went wrong",
  errorMessage: "Your saved boards are safe.",
  tryAgain: "Try again",
  goHome: "Back to boards",
  unreadableTitle: "Your boards can't be read",
  unreadableMessage:
    "The saved data on this device is damaged. It has not been changed or deleted. You can keep it aside and start again, then restore a backup in Settings.",
  keepAside: "Keep it and start again",
  newerTitle: "Update the app",
  newerMessage:
    "Your boards were saved by a newer version of this app. They have not been changed. Update the app to open them.",
};
