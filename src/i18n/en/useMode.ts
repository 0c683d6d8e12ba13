export const useMode = {
  exit: "Exit",
  holdToExit: "Hold to exit",
  reset: "Reset",
  previous: "Previous",
  next: "Next",
  speak: "Speak",
  first: "First",
  then: "Then",
  allDone: "All done",
  progress: "Progress",
  position: "Step {{number}} of {{total}}",
};
