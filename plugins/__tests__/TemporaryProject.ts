import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const PROJECT_PATHS = [
  "app.config.ts",
  "assets",
  "package.json",
  "plugins",
  "react-native.config.js",
  "targets",
];

export const PREBUILD_TIMEOUT_MS = 300_000;

/** A copy of the native configuration, so that a prebuild never touches the work tree. */
export class TemporaryProject {
  readonly root = mkdtempSync(path.join(tmpdir(), "watchpost-prebuild-"));

  constructor(additionalFiles: Record<string, string> = {}) {
    for (const projectPath of PROJECT_PATHS) {
      cpSync(path.join(REPOSITORY_ROOT, projectPath), path.join(this.root, projectPath), {
        recursive: true,
      });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(this.root, "node_modules"));
    for (const [fileName, content] of Object.entries(additionalFiles)) {
      writeFileSync(path.join(this.root, fileName), content);
    }
  }

  runCommand([executable, ...args]: string[], variables: Record<string, string> = {}) {
    return execFileSync(path.join(this.root, "node_modules/.bin", executable), args, {
      cwd: this.root,
      encoding: "utf8",
      stdio: "pipe",
      env: {
        ...process.env,
        NODE_ENV: "development",
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        APP_ID: "",
        ...variables,
      },
    });
  }

  runPrebuild(platform: "ios" | "android" | "all") {
    this.runCommand(["expo", "prebuild", "--no-install", "--platform", platform]);
  }

  getLinkedPackages(platform: string) {
    const output = this.runCommand([
      "expo-modules-autolinking",
      "react-native-config",
      "--json",
      "--platform",
      platform,
    ]);
    return Object.keys(JSON.parse(output).dependencies);
  }

  readExpoConfig() {
    return JSON.parse(this.runCommand(["expo", "config", "--json", "--type", "public"]));
  }

  readFile(projectPath: string) {
    return readFileSync(path.join(this.root, projectPath), "utf8");
  }

  readPlist(projectPath: string) {
    return plist.parse(this.readFile(projectPath));
  }

  readAndroidManifest() {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(this.root, "android/app/src/main/AndroidManifest.xml"),
    );
  }

  deleteFiles() {
    rmSync(this.root, { recursive: true });
  }
}
