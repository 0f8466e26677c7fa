import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";

import which from "which";

const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function findChromium(): string {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  return (
    process.env.CHROMIUM_PATH ??
    paths.find(Boolean) ??
    exitWithMessage("Chromium is missing: add it to PATH or set CHROMIUM_PATH.")
  );
}

/** Returns the directory with the executables of the server's virtual environment. */
export function findServerExecutableDirectory(): string {
  if (!which.sync("poetry", { nothrow: true })) {
    exitWithMessage("Poetry 2 is missing: see https://python-poetry.org/docs/#installation.");
  }
  const { stdout } = spawnSync("poetry", ["-C", "server", "env", "info", "--executable"], {
    encoding: "utf8",
  });
  const directory = path.dirname(path.resolve("server", stdout.trim()));
  if (!which.sync("granian", { path: directory, nothrow: true })) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
  return directory;
}

export async function checkPortsAreFree(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, "listening").catch((error: NodeJS.ErrnoException) =>
      exitWithMessage(`Cannot listen on ${host}:${port} (${error.code}).`),
    );
    await once(server.close(), "close");
  }
}
