/** Playwright's servers, on their own ports and databases so that they run beside `npm run dev`. */
import { rmSync } from "node:fs";

import { TEST_PORTS } from "./ports";
import { checkPortsAreFree } from "./prerequisites";
import {
  activateServerEnvironment,
  buildDatabaseUrl,
  createServerCommand,
  createServerCommands,
  EXPO_ENVIRONMENT,
  runCommand,
  runUntilStopped,
} from "./processes";

const HOST = "127.0.0.1";
const DATA_DIRECTORY = ".output/e2e";
const REDIS_DATABASE_INDEX = 15;

function getServerEnvironment(): Record<string, string> {
  const redisUrl = process.env.REDIS_URL;
  return {
    DATABASE_URL: buildDatabaseUrl("_e2e"),
    REDIS_URL: redisUrl ? new URL(`/${REDIS_DATABASE_INDEX}`, redisUrl).href : "",
    DEV_DATA_DIRECTORY: DATA_DIRECTORY,
  };
}

async function startTestServers(): Promise<void> {
  const serverOptions = { host: HOST, port: TEST_PORTS.server, env: getServerEnvironment() };
  const prepareDatabase = "python manage.py prepare_database --reset";

  activateServerEnvironment();
  await checkPortsAreFree(HOST, Object.values(TEST_PORTS));
  rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  runCommand(createServerCommand("database", prepareDatabase, serverOptions));
  runCommand({
    name: "export",
    command: "expo export --platform web",
    cwd: "dev",
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${HOST}:${TEST_PORTS.server}` },
  });

  // Playwright waits for the preview, which therefore starts once the server responds.
  const waitForServer = `wait-on http-get://${HOST}:${TEST_PORTS.server}/health`;
  const servePreview = `sirv dev/dist --single --quiet --host ${HOST} --port ${TEST_PORTS.preview}`;
  await runUntilStopped([
    ...createServerCommands(serverOptions),
    { name: "preview", command: `${waitForServer} && ${servePreview}`, env: {} },
  ]);
}

void startTestServers();
