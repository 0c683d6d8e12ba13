import { act, fireEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { getAvailableVoicesAsync } from "expo-speech";
import { StatusBar } from "react-native";

import type { Settings } from "@/lib/schema";

import { type SampleBoard, sampleData } from "../../../test/boards";
import { launch, screen, settle, tap } from "../../../test/phone/app";

const { engine } = jest.requireMock("expo-speech");
const { locks } = jest.requireMock("expo-keep-awake");

const steps: SampleBoard["steps"] = [["Toilet", "toilet"], ["Apple", "apple", "Eat it up"], "Wait"];
const british = { identifier: "en-gb-local", language: "en-GB" };

/** The repeat-tap guard's clock, which moves only when a test moves it. */
let now = 0;
const pause = () => (now += 500);

beforeEach(() => {
  jest.spyOn(performance, "now").mockImplementation(() => now);
  Object.assign(engine, { voices: [], queue: [] });
});

async function open(board: Partial<SampleBoard> = {}, settings: Partial<Settings> = {}) {
  const data = sampleData([{ title: "Morning", steps, ...board }]);
  await launch({ ...data, settings: { ...data.settings, ...settings } });
  await tap(/^Morning, /);
  await screen.findByRole("button", { name: "Exit" }, { timeout: 20_000 });
  await settle();
}

const control = (name: string) => screen.getByRole("button", { name });
const exits = () => screen.queryAllByRole("button", { name: "Exit" }).length;
const names = (role: string, checked?: boolean) =>
  screen.queryAllByRole(role, { checked }).map((card) => card.props.accessibilityLabel);
const slowly = async (name: string, role = "checkbox") => {
  pause();
  await tap(name, role);
};
const touch = (pageX: number, pageY: number) => ({ nativeEvent: { pageX, pageY } });
const exitByScreenReader = async () => {
  fireEvent(control("Exit"), "accessibilityAction", { nativeEvent: { actionName: "activate" } });
  await settle();
};

test("acceptance 9: one step shows at a time, and All done follows the fourth", async () => {
  const labels = ["Wake", "Wash", "Dress", "Eat"];
  await open({ oneStepMode: true, steps: labels });
  expect(control("Previous")).toBeDisabled();
  for (const label of labels) {
    expect(names("checkbox")).toEqual([label]);
    expect(screen.getAllByText(label)).toHaveLength(1);
    expect(screen.queryByText("All done")).toBeNull();
    await slowly(label);
  }
  expect(screen.getByText("All done")).toBeOnTheScreen();

  await slowly("Previous", "button");
  expect(names("checkbox", false)).toEqual(["Eat"]);
});

test("first/then has two headed panels, which stay beside All done for undo", async () => {
  await open({ type: "firstThen", steps: steps.slice(0, 2) });
  expect(screen.getByRole("heading", { name: "First" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Then" })).toBeOnTheScreen();
  await slowly("Toilet");
  await slowly("Apple");
  expect(screen.getByText("All done")).toBeOnTheScreen();
  await slowly("Apple");
  expect(names("checkbox", true)).toEqual(["Toilet"]);
  expect(screen.queryByText("All done")).toBeNull();
});

test("a strip ignores a double tap and the end of one from Home, and resets", async () => {
  await open();
  const card = (name: string) => screen.getByRole("checkbox", { name });
  fireEvent.press(card("Wait"), touch(100, 500));
  pause();
  fireEvent.press(card("Toilet"), touch(100, 100));
  fireEvent.press(card("Toilet"), touch(200, 100));
  fireEvent.press(card("Apple"), touch(100, 300));
  expect(names("checkbox", true)).toEqual(["Toilet", "Apple"]);
  await tap("Reset");
  expect(names("checkbox", true)).toEqual([]);
});

test("a choice holds one selection and never finishes", async () => {
  await open({ type: "choice" });
  for (const label of ["Toilet", "Wait", "Apple"]) await slowly(label, "radio");
  expect(names("radio", true)).toEqual(["Apple"]);
  expect(screen.queryByText("All done")).toBeNull();
});

test("calm cards are browsed freely and keep their marks", async () => {
  await open({ type: "calm" });
  await slowly("Toilet");
  await slowly("Next", "button");
  expect(names("checkbox", false)).toEqual(["Wait"]);
  expect(control("Next")).toBeDisabled();
  await slowly("Previous", "button");
  await slowly("Previous", "button");
  expect(names("checkbox", true)).toEqual(["Toilet"]);
});

describe("leaving", () => {
  test("a tap shows the hint, and a hold goes Home", async () => {
    await open();
    fireEvent.press(control("Exit"), touch(40, 40));
    expect(screen.getByText("Hold to exit")).toBeOnTheScreen();
    fireEvent(control("Exit"), "pressIn");
    await settle(1600);
    expect(exits()).toBe(0);
  });

  test("going back does nothing", async () => {
    await open();
    await slowly("Toilet");
    act(() => router.back());
    await settle();
    expect(names("checkbox", true)).toEqual(["Toilet"]);
  });

  test("a screen reader leaves at once, the screen may sleep, and the board starts afresh", async () => {
    await open();
    expect(locks.size).toBe(1);
    expect(screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden)).toBe(true);
    await slowly("Toilet");
    await exitByScreenReader();
    expect([exits(), locks.size]).toEqual([0, 0]);
    await tap(/^Morning, /);
    expect(names("checkbox", false)).toHaveLength(3);
  });

  test("a refused wake lock changes nothing", async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error("Not allowed"));
    await open();
    await exitByScreenReader();
    expect(control("New board")).toBeOnTheScreen();
  });

  test("an unknown board goes Home", async () => {
    await open();
    await exitByScreenReader();
    act(() => router.navigate("/use?boardId=gone"));
    await settle();
    expect(control("New board")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe("speech", () => {
  test("it uses the board's voice and rate, interrupts, marks nothing and stops on leaving", async () => {
    engine.voices = [{ identifier: "us", language: "en-US" }, british];
    await open({}, { voiceOn: true, speechRate: 0.7 });
    await tap("Speak");
    expect(engine.queue).toEqual([
      { text: "Toilet", voice: "en-gb-local", language: "en-GB", rate: 0.7 },
    ]);
    expect(names("checkbox", true)).toEqual([]);
    await slowly("Toilet");
    await tap("Speak");
    expect(engine.queue).toMatchObject([{ text: "Eat it up" }]);
    await exitByScreenReader();
    expect(engine.queue).toEqual([]);
  });

  test.each([
    ["voice is off", "en-GB", false],
    ["no voice fits", "cy", true],
  ])("Speak is hidden when %s", async (_, language, voiceOn) => {
    engine.voices = [british];
    await open({ language }, { voiceOn });
    expect(screen.queryByRole("button", { name: "Speak" })).toBeNull();
  });

  test("Speak appears when the voices come late, after a failure", async () => {
    jest.mocked(getAvailableVoicesAsync).mockRejectedValueOnce(new Error("Starting"));
    await open({}, { voiceOn: true });
    engine.voices = [british];
    expect(await screen.findByRole("button", { name: "Speak" }, { timeout: 20_000 })).toBeTruthy();
  });
});
