import { waitFor } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { UNSET_LIKENESS } from "@/constants/likeness";
import { loadPicture, scopeIds } from "@/pictures/draw";

import { sampleData } from "../../../test/boards";
import { launch, screen, tap } from "../../../test/phone/app";
import { disk } from "../../../test/phone/disk";
import { lastShared } from "../../../test/phone/documents";

const likeness = { ...UNSET_LIKENESS, skinTone: "dark", glasses: true } as const;
const data = sampleData(
  [{ title: "Bedtime", style: "realistic", steps: [["Teeth", "brush-teeth"], "Story"] }],
  { likeness },
);

beforeEach(async () => {
  disk.reset();
  jest.clearAllMocks();
  await launch(data);
  await tap("More for Bedtime");
  await tap("Export");
});

test("Share hands over a page per step, drawn in the board's style and likeness", async () => {
  await tap("One step per page", "radio");
  await tap("Share");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const pdf = Buffer.from(lastShared().bytes).toString();
  const drawing = await loadPicture({ key: "brush-teeth", style: "realistic", likeness });
  expect(pdf).toContain(scopeIds(drawing!, data.steps[0]!.id));
  expect(pdf.match(/<section>/g)).toHaveLength(2);
});

test("a failed export says so, and can be tried again", async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error("Not rendered"));
  await tap("Save PDF");
  await screen.findByText(/^Couldn't export this board/);

  await tap("Save PDF");
  await screen.findByText("The PDF is in the folder you chose.");
  expect(disk.chosen()).toEqual(["Bedtime.pdf"]);
});
