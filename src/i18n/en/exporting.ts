export const exporting = {
  title: "Export",
  pages: "Pages",
  onePage: "One page",
  stepPerPage: "One step per page",
  pageCount_one: "{{count}} page, {{paper}}",
  pageCount_other: "{{count}} pages, {{paper}}",
  first: "First",
  then: "Then",
  pdf: "Save PDF",
  print: "Print",
  share: "Share",
  browserNote:
    "For a PDF, choose “Save as PDF” in the print dialog. Share downloads the pages as a file that opens in any browser.",
  working: "Making the pages…",
  saved: "The PDF is in the folder you chose.",
  failed: "Couldn't export this board. Check that this device has free space, then try again.",
  missing: "This board is no longer on this device.",
};
