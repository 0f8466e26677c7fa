/** Exports the iOS and Android bundles, and fails if one contains a module from dev/ or test/. */
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { exitWithMessage } from "./prerequisites";
import { EXPO_ENVIRONMENT, runCommand } from "./processes";

const OUTPUT_DIRECTORY = ".output/bundles";
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e)\/|^\/src\/.*__tests__|\/react-native-web\//;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), "utf8"));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes("/src/App.tsx")) {
    exitWithMessage(`${platform}: expected /src/App.tsx among the source map's sources`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    exitWithMessage(`${platform}: the bundle contains ${developmentModules.join(", ")}`);
  }
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

runCommand({
  name: "export",
  command: `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${process.argv.slice(2).join(" ")}`,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://watchpost.example.com" },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  "metadata.json",
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, bundle);
}
