import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const PREBUILD_TIMEOUT_MS = 240_000;
const PROJECT_FILES = ["app.config.js", "appConfigBase.js", "package.json", "assets", "plugins"];
const SETTINGS = {
  THREADMARK_FIREBASE_API_KEY: "test-api-key",
  THREADMARK_FIREBASE_PROJECT_ID: "demo-threadmark",
  THREADMARK_DESKTOP_URL: "https://reports.example",
};
const repositoryDirectory = path.resolve(__dirname, "../..");
let projectDirectory;

function runExpo(commandArguments, settings) {
  const expoCliPath = require.resolve("expo/bin/cli");
  return promisify(execFile)(process.execPath, [expoCliPath, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...settings, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), "utf8");
const readAndroidManifest = () => readProjectFile("android/app/src/main/AndroidManifest.xml");
const readInfoPlist = () => readProjectFile("ios/Threadmark/Info.plist");

// Prebuild rewrites package.json, so it runs on a copy of the project.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(os.tmpdir(), "threadmark-prebuild-"));
  for (const fileName of PROJECT_FILES) {
    const sourcePath = path.join(repositoryDirectory, "mobile", fileName);
    await cp(sourcePath, path.join(projectDirectory, fileName), { recursive: true });
  }
  await symlink(
    path.join(repositoryDirectory, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  await runExpo(["prebuild", "--no-install"], SETTINGS);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe("the iOS project", () => {
  test("explains each permission in the app's own words, and declares no other", async () => {
    const matches = (await readInfoPlist()).matchAll(
      /<key>(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
    );
    const descriptions = Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
    expect(descriptions).toEqual({
      NSCamera: expect.stringMatching(/^Threadmark uses the camera/),
      NSMicrophone: expect.stringMatching(/^Threadmark uses the microphone/),
      NSPhotoLibrary: expect.stringMatching(/^Threadmark lets you add photos/),
      NFCReader: expect.stringMatching(/^Threadmark reads NFC tags/),
      // expo-dev-client adds this one, with a build phase that removes it from release builds.
      NSLocalNetwork: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  test("excludes stored records from backups", async () => {
    expect(await readInfoPlist()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test("excludes photos, plans and documents from backups", async () => {
    expect(await readProjectFile("ios/Threadmark/AppDelegate.swift")).toMatch(
      /didFinishLaunching.+isExcludedFromBackup = true.+\.documentDirectory.+startReactNative/s,
    );
  });

  test("may read NFC tags, with the only format that the App Store accepts", async () => {
    expect(await readProjectFile("ios/Threadmark/Threadmark.entitlements")).toMatch(
      /readersession\.formats<\/key>\s*<array>\s*<string>TAG<\/string>\s*<\/array>/,
    );
  });

  test("declares the NDEF application, so that ISO 7816 tags are reported", async () => {
    expect(await readInfoPlist()).toMatch(
      /iso7816\.select-identifiers<\/key>\s*<array>\s*<string>D2760000850101</,
    );
  });

  test("refuses cleartext traffic", async () => {
    expect(await readInfoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});

describe("the Android project", () => {
  test("requests only the permissions that the app uses", async () => {
    const permissions = (await readAndroidManifest())
      .match(/<uses-permission [^>]+>/g)
      .filter((element) => !element.includes('tools:node="remove"'))
      .map((element) => element.match(/permission\.(\w+)/)[1]);
    expect(permissions.sort()).toEqual(["CAMERA", "INTERNET", "NFC", "RECORD_AUDIO", "VIBRATE"]);
  });

  test("disables backups", async () => {
    expect(await readAndroidManifest()).toContain('android:allowBackup="false"');
  });

  test("raises the limit of requests for each host before React Native loads", async () => {
    expect(
      await readProjectFile("android/app/src/main/java/uk/threadmark/app/MainApplication.kt"),
    ).toMatch(/onCreate.+maxRequestsPerHost = 64.+loadReactNative\(this\)/s);
  });

  test("raises the AsyncStorage size limit", async () => {
    expect(await readProjectFile("android/gradle.properties")).toMatch(
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });
});

describe("the release settings", () => {
  test("reach the app through the config's extra field", async () => {
    const { stdout } = await runExpo(["config", "--type", "public", "--json"], SETTINGS);
    expect(JSON.parse(stdout).extra).toEqual({
      firebase: { apiKey: "test-api-key", projectId: "demo-threadmark" },
      desktopUrl: "https://reports.example",
    });
  });

  test.each(Object.keys(SETTINGS))("without %s, the config fails and names it", async (name) => {
    await expect(runExpo(["config"], { ...SETTINGS, [name]: "" })).rejects.toThrow(
      `${name} is required`,
    );
  });
});
