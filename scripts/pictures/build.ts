import { join } from "node:path";

import { CATEGORIES } from "@/pictures/catalogue/types";

import { artworkFiles } from "./artwork";
import { ENTRIES } from "./entries";
import { lexiconFiles } from "./lexicon";
import { dataModule, writeFolder } from "./output";

const rows = Object.fromEntries(
  CATEGORIES.map((id) => [
    id,
    ENTRIES.filter(({ category }) => category === id).map(({ key, name }) => [key, name]),
  ]),
);
const concepts = dataModule(
  "CONCEPT_ROWS",
  "Record<Category, [key: string, name: string][]>",
  rows,
  'import type { Category } from "../catalogue/types";\n',
);

writeFolder(
  join(__dirname, "../../src/pictures/generated"),
  new Map([...artworkFiles(), ...lexiconFiles(), ["concepts.ts", concepts]]),
);
