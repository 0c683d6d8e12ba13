const { readdirSync } = require("node:fs");
const { join } = require("node:path");

// Hermes lacks these. Node has them and would hide the gap.
delete Intl.Segmenter;
delete Intl.PluralRules;
Object.defineProperty(globalThis.crypto, "randomUUID", { value: undefined });

for (const fake of readdirSync(join(__dirname, "fakes"))) require(join(__dirname, "fakes", fake));
