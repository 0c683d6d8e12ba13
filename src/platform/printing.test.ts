import { Directory } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { A4, LETTER } from "@/lib/print/paper";

import { disk } from "../../test/phone/disk";
import { lastShared } from "../../test/phone/documents";
import { printPages, savePdf, sharePages } from "./printing";

const job = { html: "<p>Shoes</p>", title: "../Sam’s day: 1/2", paper: A4 };
const coded = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() => {
  disk.reset();
  jest.clearAllMocks();
});

test.each([
  [A4, 595, 842],
  [LETTER, 612, 792],
])(
  "printing makes a PDF of the paper's size and prints that file",
  async (paper, width, height) => {
    await printPages({ ...job, paper });

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
    expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.pdf$/) });
  },
);

test("closing the print dialog is no error, but a failed job is", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(coded("ERR_PRINT_INCOMPLETE"));
  await printPages(job);

  jest.mocked(printAsync).mockRejectedValueOnce(coded("ERR_PRINTING_JOB_FAILED"));
  await expect(printPages(job)).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
  expect(disk.cached()).toHaveLength(1);
});

test("sharing hands over a PDF named after the board", async () => {
  await sharePages(job);

  expect(lastShared().name).toBe("Sam-s-day-1-2.pdf");
  expect(Buffer.from(lastShared().bytes).toString()).toBe("%PDF <p>Shoes</p>");
  expect(jest.mocked(shareAsync).mock.lastCall![1]).toMatchObject({ mimeType: "application/pdf" });
});

test("saving twice keeps both PDFs", async () => {
  expect([await savePdf(job), await savePdf(job)]).toEqual([true, true]);
  expect(disk.chosen()).toEqual(["Sam-s-day-1-2.2.pdf", "Sam-s-day-1-2.pdf"]);
});

test.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
  "closing the folder picker (%s) saves nothing",
  async (code) => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValueOnce(coded(code));
    expect(await savePdf(job)).toBe(false);
    expect(disk.chosen()).toEqual([]);
  },
);

test.each([savePdf, sharePages])("a full disk leaves no half-written PDF", async (action) => {
  disk.failWrite(1);
  await expect(action(job)).rejects.toThrow("No space");

  expect(shareAsync).not.toHaveBeenCalled();
  expect([...disk.chosen(), ...disk.cached()]).toEqual([expect.stringMatching(/^Print\//)]);
});
