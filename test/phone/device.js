/** The fake phone's state. It is global, so that it outlasts `jest.resetModules`. */
globalThis.fakePhone ??= {
  /** `writesLeft` counts down, and at zero the disk is full. */
  storage: { entries: new Map(), writesLeft: Infinity },
};

module.exports = globalThis.fakePhone;
