import "@/i18n";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ExitButton } from "./ExitButton";

jest.useFakeTimers();

const onExit = jest.fn();
const send = (name: string, pageX = 40, pageY = 40) =>
  fireEvent(screen.getByRole("button", { name: "Exit" }), name, { nativeEvent: { pageX, pageY } });
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

beforeEach(async () => {
  onExit.mockClear();
  render(<ExitButton rect={{ left: 12, top: 12, width: 64, height: 64 }} onExit={onExit} />);
  // The icon font loads.
  await act(async () => {});
});

test("a trembling hold leaves at 1.5 seconds", () => {
  send("pressIn");
  send("pressMove", 65, 60);
  wait(1499);
  expect(onExit).not.toHaveBeenCalled();
  wait(1);
  expect(onExit).toHaveBeenCalledTimes(1);
});

test("short holds do not add up", () => {
  for (let hold = 0; hold < 3; hold++) {
    send("pressIn");
    wait(1400);
    send("pressOut");
  }
  wait(5000);
  expect(onExit).not.toHaveBeenCalled();
});

test("a finger that slides away does not leave", () => {
  send("pressIn");
  send("pressMove", 300, 300);
  wait(5000);
  expect(onExit).not.toHaveBeenCalled();
});
