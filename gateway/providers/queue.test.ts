import { GatewayError } from "../errors";
import { createQueue, createTurns } from "./queue";

const never = new AbortController().signal;
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Takes a second over each call, and answers "busy" past its capacity. */
function fakeService(capacity: number) {
  const service = {
    capacity,
    active: 0,
    most: 0,
    async call() {
      await pause(1);
      if (service.active >= service.capacity) throw new GatewayError("service_busy");
      service.most = Math.max(service.most, ++service.active);
      await pause(1000);
      service.active--;
    },
  };
  return service;
}

async function outcomes(queue, call, count: number) {
  const all = Promise.allSettled(Array.from({ length: count }, () => queue(call, never)));
  await jest.runAllTimersAsync();
  return [...new Set((await all).map(({ status }) => status))];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("runs no more at once than it is told", async () => {
  const service = fakeService(Infinity);
  expect(await outcomes(createQueue(3), service.call, 10)).toEqual(["fulfilled"]);
  expect(service.most).toBe(3);
});

it.each([1, 2, 5])("gets every call through a service that takes %i at once", async (capacity) => {
  expect(await outcomes(createQueue(16), fakeService(capacity).call, 40)).toEqual(["fulfilled"]);
});

it("gives up on a service that is always busy, and speeds up once it recovers", async () => {
  const queue = createQueue(16);
  const service = fakeService(0);
  const call = jest.fn(service.call);
  expect(await outcomes(queue, call, 3)).toEqual(["rejected"]);
  expect(call.mock.calls.length).toBeLessThanOrEqual(7);

  service.capacity = Infinity;
  jest.advanceTimersByTime(31_000);
  await outcomes(queue, call, 16);
  expect(service.most).toBe(16);
});

it("never sends a call that was abandoned while it waited", async () => {
  const queue = createQueue(1);
  const client = new AbortController();
  const abandoned = jest.fn();
  const calls = Promise.allSettled([
    queue(() => pause(1000), never),
    queue(abandoned, client.signal),
  ]);
  client.abort();
  await jest.runAllTimersAsync();
  await calls;
  expect(abandoned).not.toHaveBeenCalled();
});

it("takes jobs in turn, but lets the next past one that stalls", async () => {
  const inTurn = createTurns(1);
  const next = jest.fn(async () => "done");
  void inTurn(() => new Promise(() => {}));
  const result = inTurn(next);
  await jest.advanceTimersByTimeAsync(100);
  expect(next).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(await result).toBe("done");
});
