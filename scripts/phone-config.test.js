// The phone app's native settings, as Expo resolves them with no native project.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { ESLint } from "eslint";
import { ROOT } from "./lib/files.js";

const MOBILE = path.join(ROOT, "mobile");
const EXPO = createRequire(path.join(MOBILE, "package.json")).resolve("expo/bin/cli");

const node = (args, address) =>
  promisify(execFile)(process.execPath, args, {
    cwd: MOBILE,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: address },
  });

test("the release has its own launch screen, opens the server's links, and asks for little", async () => {
  const args = [EXPO, "config", "--type", "introspect", "--json"];
  const { stdout } = await node(args, "https://kircha.example.org/");
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;

  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].split(".").at(-1));
  assert.deepEqual(asked.toSorted(), [
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /FaceID|Microphone/.test(key)),
    [],
  );

  const verified = manifest.application[0].activity[0]["intent-filter"].find(
    ({ $ }) => $?.["android:autoVerify"],
  );
  assert.deepEqual(verified.data[0].$, {
    "android:scheme": "https",
    "android:host": "kircha.example.org",
    "android:pathPrefix": "/app/",
  });
  assert.deepEqual(ios.entitlements["com.apple.developer.associated-domains"], [
    "applinks:kircha.example.org",
  ]);

  const gradle = Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value]));
  assert.equal(gradle.reactNativeArchitectures, "armeabi-v7a,arm64-v8a");
  assert.equal(gradle["android.enableMinifyInReleaseBuilds"], "true");
  assert.match(JSON.stringify(android.styles), /windowSplashScreenAnimatedIcon/);
  assert.match(JSON.stringify(ios.splashScreenStoryboard), /SplashScreenLogo/);
});

test("a release with no https address is not built", async () => {
  const builds = { android: "", ios: "http://192.168.1.5:3000" };
  for (const [platform, address] of Object.entries(builds)) {
    // The command that Gradle and Xcode run.
    const args = [EXPO, "export:embed", "--platform", platform, "--dev", "false"];
    await assert.rejects(
      node([...args, "--bundle-output", path.join(MOBILE, ".expo/refused.js")], address),
      ({ stdout, stderr }) => /only over https/.test(stdout + stderr),
    );
  }
});

test("ESLint refuses built-ins that Hermes lacks, in the app and in the rules", async () => {
  const eslint = new ESLint({ cwd: ROOT });
  const code =
    "export default (a) => [a.toSorted(), Object.groupBy(a, String), a.findLast(String)];";
  for (const filePath of ["mobile/utils/sample.js", "rules/sample.js"]) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      ["es-x/no-array-prototype-tosorted", "es-x/no-object-groupby"],
    );
  }
});
