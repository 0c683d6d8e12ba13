// Like the real engines, it queues what it is given until it is stopped.
jest.mock("expo-speech", () => {
  const engine = { voices: [], queue: [] };
  return {
    engine,
    getAvailableVoicesAsync: jest.fn(async () => engine.voices),
    speak: jest.fn((text, options) => void engine.queue.push({ text, ...options })),
    stop: jest.fn(async () => void (engine.queue = [])),
  };
});
