import { spawnSync } from "node:child_process";
import path from "node:path";

import concurrently from "concurrently";

import { findServerExecutableDirectory } from "./prerequisites";

export interface Command {
  name: string;
  command: string;
  cwd?: string;
  env: Record<string, string>;
}

export interface ServerOptions {
  host: string;
  port: number;
  env?: Record<string, string>;
}

const WORKER_COMMAND =
  "celery -A config --quiet worker --queues push,default --pool threads --concurrency 8 --without-mingle --without-gossip";

/** Lets Expo start without a network, a terminal or a browser. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
  // Expo's server calls Promise.withResolvers, which Node 20 lacks.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --require promise.withresolvers/auto`,
};

/** Returns DATABASE_URL, or its default, with nameSuffix appended to the database name. */
export function buildDatabaseUrl(nameSuffix: string): string {
  const databaseUrl = new URL(process.env.DATABASE_URL || "postgres:///watchpost");
  databaseUrl.pathname += nameSuffix;
  return databaseUrl.href;
}

/** Returns command as it runs in server/, in its virtual environment, with the dev settings. */
export function createServerCommand(
  name: string,
  command: string,
  options: ServerOptions,
): Command {
  const env = {
    DJANGO_SETTINGS_MODULE: "watchpost_dev.settings",
    PYTHONPATH: path.resolve("dev/server"),
    PYTHONUNBUFFERED: "1",
    PUBLIC_BASE_URL: `http://${options.host}:${options.port}`,
    ...options.env,
  };
  return { name, command, cwd: "server", env };
}

export function activateServerEnvironment(): void {
  process.env.PATH = [findServerExecutableDirectory(), process.env.PATH].join(path.delimiter);
}

/** Without REDIS_URL the dev settings run tasks inside the server, so there is no worker. */
export function createServerCommands(options: ServerOptions, granianFlags = ""): Command[] {
  const { host, port } = options;
  const server = createServerCommand(
    "server",
    `granian --interface asginl --host ${host} --port ${port} --workers-kill-timeout 2 ${granianFlags} config.asgi:application`,
    options,
  );
  if (!process.env.REDIS_URL) {
    return [server];
  }
  return [
    server,
    createServerCommand("worker", WORKER_COMMAND, options),
    createServerCommand("beat", "celery -A config --quiet beat", options),
  ];
}

/** Runs command synchronously, and exits this process if it fails. */
export function runCommand({ command, cwd, env }: Command): void {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Runs commands concurrently until Ctrl-C, or until one of them exits. */
export async function runUntilStopped(commands: Command[]): Promise<void> {
  const { result } = concurrently(commands, {
    killOthersOn: ["failure", "success"],
    prefixColors: ["auto"],
  });
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}
