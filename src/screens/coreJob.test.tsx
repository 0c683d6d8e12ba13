import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { randomUUID } from "node:crypto";
import DraggableFlatList from "react-native-draggable-flatlist";

import { useDraft } from "@/store/draft";

import { sampleData } from "../../test/boards";
import { launch, screen, settle, stored, tap, type } from "../../test/phone/app";
import { storage } from "../../test/phone/device";
import { disk } from "../../test/phone/disk";
import { fakeGateway, PNG } from "../../test/phone/gateway";
import { picker } from "../../test/phone/photos";
import { sidewaysPhoto } from "../../test/photo";

const labels = () => screen.getAllByLabelText(/^Step \d+ label$/).map(({ props }) => props.value);
const out = () =>
  sampleData(
    [
      {
        title: "Out",
        type: "firstThen",
        steps: [
          ["Shoes", "shoes"],
          ["Park", "park"],
        ],
      },
    ],
    { name: "Sam" },
  );

async function tapAll(...names: (string | RegExp)[]) {
  for (const name of names) await tap(name);
}

async function addSteps(text: string) {
  await type("Add steps", text);
  fireEvent(screen.getByLabelText("Add steps"), "submitEditing");
  await settle();
}

async function reachConsent(sentence: string) {
  await tapAll("New board", "Suggest from a sentence");
  await type("Sentence", sentence);
  await tap("Suggest");
}

let calls: ReturnType<typeof fakeGateway>;
beforeEach(() => {
  disk.reset();
  calls = fakeGateway();
});

test("a first launch has a profile and no boards", async () => {
  await launch();
  expect(screen.getByText("No boards yet")).toBeOnTheScreen();
  expect(stored().profiles).toHaveLength(1);
});

test("a first/then board is built by hand and shows two panels", async () => {
  await launch();
  await tap("New board");
  await tap("First/then", "radio");
  await tap("Build myself");
  await addSteps("first homework then TV");
  await tapAll("Save", /^First\/then, /);
  expect(stored().pictures.map(({ builtinKey }) => builtinKey)).toEqual([
    "homework",
    expect.stringMatching(/tv|television/),
  ]);
  expect(await screen.findAllByRole("checkbox")).toHaveLength(2);
});

test("a third step blocks Save until one is deleted", async () => {
  await launch(out());
  await tapAll("More for Out", "Edit");
  await addSteps("ice cream");
  await tap("Save");
  expect(
    screen.getByText("First/then boards have exactly 2 steps. Remove 1 step."),
  ).toBeOnTheScreen();
  expect(stored().steps).toHaveLength(2);
  await tapAll("Step 1 options", "Delete step", "Save");
  expect(stored().steps.map(({ label }) => label)).toEqual(["Park", "Ice cream"]);
});

test("a new label picks again, but never over a picture that the user chose", async () => {
  await launch();
  await tapAll("New board", "Build myself");
  await addSteps("apple, apple");
  await tap("Step 2 picture");
  await type("Search pictures", "apple");
  await tap("Apple");
  await type("Step 1 label", "Banana");
  await type("Step 2 label", "Banana");
  await tap("Save");
  expect(stored().pictures.map(({ builtinKey }) => builtinKey)).toEqual(["banana", "apple"]);
});

test("a failed write says so and keeps the edits, and going back asks first", async () => {
  const data = out();
  await launch(data);
  await tapAll("More for Out", "Edit", "Step 1 options");
  await type("Spoken text", "Shoes on, please");
  await tap("Move down");
  storage.writesLeft = 1;
  await tap("Save");
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(stored()).toEqual(data);

  act(() => router.back());
  await tap("Keep editing");
  storage.writesLeft = Infinity;
  await tap("Save");
  expect(stored().steps).toMatchObject([{ label: "Park" }, { speechText: "Shoes on, please" }]);
});

test("declining consent sends nothing", async () => {
  await launch(out());
  await reachConsent("Sam goes out");
  expect(screen.getByText("“goes out”")).toBeOnTheScreen();
  await tap("Cancel");
  expect(screen.getByLabelText("Sentence")).toHaveDisplayValue("Sam goes out");
  expect(calls).toEqual([]);
});

test("a draft is renamed, reordered and saved", async () => {
  await launch();
  await reachConsent("our morning");
  await tap("Share and generate");
  calls[0].reply({ labels: ["Wake up", "Breakfast"] });
  expect(await screen.findByText("Breakfast")).toBeOnTheScreen();
  for (const call of calls.slice(1)) call.reply(PNG);
  await type("Step 2 label", "Toast");
  act(() => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from: 1, to: 0 }));
  expect(labels()).toEqual(["Toast", "Wake up"]);
  await tap("Save");
  expect(stored().steps.map(({ label }) => label)).toEqual(["Toast", "Wake up"]);
  expect(stored().boards[0].source).toBe("ai");
  expect(disk.documents()).toHaveLength(2);
});

test("offline, AI Draft links to the editor, and netinfo's outside probe is off", async () => {
  await launch();
  await tapAll("New board", "Suggest from a sentence");
  act(() =>
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected: false } as never),
  );
  expect(screen.getByText(/^Suggestions need a connection/)).toBeOnTheScreen();
  await type("Sentence", "bath then story");
  await tap("Build myself", "link");
  expect(labels()).toEqual(["Bath", "Story"]);
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each(["", "http://gateway.test"])(
  "with the gateway set to %j, the app offers the manual builder",
  async (url) => {
    process.env.EXPO_PUBLIC_GATEWAY_URL = url;
    await launch();
    await tapAll("New board", "Suggest from a sentence");
    expect(screen.getByText(/^Suggestions are not set up/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Suggest" })).toBeNull();
  },
);

test("profiles are added, boards are duplicated for them, and deleting one takes its boards", async () => {
  await launch(out());
  await tapAll("Switch profile", "Add profile", "Save");
  expect(screen.getByText("Type a name.")).toBeOnTheScreen();
  await type("Name", " Second ");
  await tapAll("Save", "Switch profile");
  await tap("Sam", "radio");
  await tapAll("More for Out", "Duplicate", "Second");
  expect(stored().boards.map(({ profileId }) => profileId)).toEqual(
    stored().profiles.map(({ id }) => id),
  );

  await tapAll("Switch profile", "Edit profile", "Delete profile", "Delete");
  expect(stored()).toMatchObject({ profiles: [{ name: "Second" }], boards: [{ title: "Out" }] });
  fireEvent(await screen.findByRole("button", { name: /^Out, / }), "longPress");
  await tapAll("Delete", "Delete");
  expect(screen.getByText("No boards yet")).toBeOnTheScreen();
  await tapAll("Switch profile", "Edit profile");
  expect(screen.getByRole("button", { name: "Delete profile" })).toBeDisabled();
});

test("a board is given to a whole class at once", async () => {
  const data = out();
  const pupils = ["Second", "Third"].map((name) => ({
    ...data.profiles[0],
    id: randomUUID(),
    name,
  }));
  await launch({ ...data, profiles: [...data.profiles, ...pupils] });
  await tapAll("More for Out", "Duplicate", "Everyone else");
  expect(screen.getByText("Copied to 2 profiles.")).toBeOnTheScreen();
  expect(stored().boards.map(({ profileId, title }) => [profileId, title])).toEqual(
    stored().profiles.map(({ id }) => [id, "Out"]),
  );
  expect(stored().steps).toHaveLength(3 * data.steps.length);
});

test("a draft survives the app being killed behind the camera", async () => {
  await launch();
  await tapAll("New board", "Build myself");
  await addSteps("grandad, bus");
  await tapAll("Step 1 picture", "Camera");
  const onDisk = new Map(storage.entries);
  screen.unmount();

  picker.pending = { bytes: await sidewaysPhoto(), mimeType: "image/jpeg" };
  await launch(onDisk);
  await screen.findByLabelText("Step 1 label", {}, { timeout: 10_000 });
  expect(labels()).toEqual(["Grandad", "Bus"]);
  expect(useDraft.getState().draft.steps[0].picture.kind).toBe("photo");
});

test("every control on the builder's screens has a role and a name, and a state where it has one", async () => {
  const controls = new Set();
  function expectNamed() {
    const pressable = screen.root.findAll(
      (node) =>
        typeof node.type === "string" &&
        node.props.onClick &&
        node.props["aria-hidden"] !== true &&
        !node.props.accessibilityElementsHidden,
    );
    for (const node of pressable) {
      controls.add(node);
      expect(node.props.role).toMatch(/^(button|radio|switch|checkbox|link)$/);
      expect(node).toHaveAccessibleName();
      if (/radio|switch|checkbox/.test(node.props.role))
        expect(typeof node.props.accessibilityState.checked).toBe("boolean");
    }
  }
  await launch(out());
  const route = [
    "Switch profile",
    "Edit profile",
    "Back",
    "Settings",
    "Back",
    "More for Out",
    "Export",
    "Back",
    "More for Out",
    "Edit",
    "Board options",
    "Done",
    "Step 1 options",
    "Done",
    "Step 1 picture",
    "Picture options",
    "Generate with AI",
    "Close",
    "Back",
    "Back",
    "New board",
    "Suggest from a sentence",
    /^Language/,
  ];
  for (const name of route) {
    await tap(name);
    expectNamed();
  }
  expect(controls.size).toBeGreaterThan(100);
});
