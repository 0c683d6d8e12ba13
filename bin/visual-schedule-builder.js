#!/usr/bin/env node
const { join } = require("node:path");
const { parseArgs } = require("node:util");
const { version } = require("../package.json");

const usage = `Usage: visual-schedule-builder [--help] [--version]

Serves the Visual Schedule Builder app and its gateway until you press Ctrl+C.

Environment:
  PORT   The port to listen on (8080). The browser keeps boards per address,
         so use the same port each time.
  HOST   The address to listen on (127.0.0.1, which is this computer only).

Suggestions use the built-in provider unless GATEWAY_TEXT_URL or
GATEWAY_IMAGE_URL names an AI service. The settings are in
${join(__dirname, "../docs/gateway.md")}`;

function readOptions() {
  try {
    return parseArgs({
      options: { help: { type: "boolean", short: "h" }, version: { type: "boolean", short: "v" } },
    }).values;
  } catch (error) {
    console.error(`${error.message}\n\n${usage}`);
    process.exit(2);
  }
}

const options = readOptions();
if (options.help) {
  console.log(usage);
} else if (options.version) {
  console.log(version);
} else {
  const dist = join(__dirname, "../dist");
  process.argv.splice(2, Infinity, "--app", join(dist, "web"));
  require(join(dist, "gateway.cjs"));
}
