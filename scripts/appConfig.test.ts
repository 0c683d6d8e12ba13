import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";

import { palette } from "@/styles/theme";

import manifest from "../package.json";

const root = join(__dirname, "..");
const read = (...path) => readFileSync(join(root, ...path), "utf8");

function ask(program, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [join(root, "node_modules/expo/bin", program), ...args, "--json"];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: root, env, encoding: "utf8" }));
}

const config = ask("cli", "config", "--type", "introspect");
const { ios, android } = config._internal.modResults;
const application = android.manifest.manifest.application[0];
const libraries = Object.keys({ ...manifest.dependencies, ...manifest.devDependencies });

describe("the resolved app config", () => {
  it("asks iOS only for the camera and photos, and says why", () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescription/.test(key));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("picture on a board"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("picture on a board"),
    });
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it("asks Android only for what the app uses, counting what libraries add", () => {
    const own = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
    const fromLibraries = libraries
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(join(root, file)))
      .flatMap((file) => [...read(file).matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
      .map((match) => match[1]);

    const asked = new Set([...own.map((entry) => entry["android:name"]), ...fromLibraries]);
    for (const entry of own) {
      if (entry["tools:node"] === "remove") asked.delete(entry["android:name"]);
    }
    expect([...asked].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      // expo-image-picker refuses to open the camera without it on Android 9 and earlier.
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("keeps boards out of Android's cloud backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("has no update service", () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
    expect(libraries).not.toContain("expo-updates");
  });

  it("turns every way and fills a tablet", () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
    expect(config.ios.supportsTablet).toBe(true);
  });

  it("has the package's version, and the theme's ground before any script runs", () => {
    expect(config.version).toBe(manifest.version);
    expect(new Set(read("app.json").match(/#\w{6}/g))).toEqual(new Set([palette.ground]));
    expect(JSON.parse(read("public/manifest.json")).background_color).toBe(palette.ground);
    expect(read("public/index.html")).toContain(`background: ${palette.ground.toLowerCase()}`);
  });

  it("has an icon that the stores accept", async () => {
    const icon = await sharp(join(root, config.icon)).metadata();
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe("the package", () => {
  it("installs only sharp, since everything else is bundled", () => {
    expect(Object.keys(manifest.dependencies)).toEqual(["sharp"]);
  });

  it("locks no registry address or local path", () => {
    expect(read("package-lock.json")).not.toMatch(/"(resolved|link)":/);
  });

  it.each(["ios", "android"])("links every native library on %s", (platform) => {
    const { modules } = ask("autolinking", "resolve", "--platform", platform);
    const { dependencies } = ask("autolinking", "react-native-config", "--platform", platform);
    const linked = [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];

    const native = libraries.filter(
      (name) => name !== "jest-expo" && existsSync(join(root, "node_modules", name, platform)),
    );
    expect(native).toEqual(expect.arrayContaining(["react-native-mmkv", "expo-speech"]));
    expect(native.filter((name) => !linked.includes(name))).toEqual([]);
  });
});
