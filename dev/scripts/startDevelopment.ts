/** `npm run dev`: the server, Metro for a phone's development build, and the browser preview. */
import { DEVELOPMENT_PORTS } from "./ports";
import { checkPortsAreFree } from "./prerequisites";
import {
  activateServerEnvironment,
  createServerCommand,
  createServerCommands,
  EXPO_ENVIRONMENT,
  runCommand,
  runUntilStopped,
} from "./processes";
import { OPERATOR_LOGIN } from "./testLogins";

const RELOAD_FLAGS =
  "--reload --reload-paths watchpost --reload-paths config --reload-paths ../dev/server";

async function startDevelopment(): Promise<void> {
  const { server, metro, preview } = DEVELOPMENT_PORTS;
  const lanHost = process.env.DEV_HOST;
  const host = lanHost || "127.0.0.1";
  const expoHost = lanHost || "localhost";
  const apiUrl = `http://${host}:${server}`;
  const serverOptions = { host, port: server };

  activateServerEnvironment();
  await checkPortsAreFree(host, [server, metro, preview]);
  runCommand(createServerCommand("database", "python manage.py prepare_database", serverOptions));

  console.log(`
  Preview     http://${expoHost}:${preview}
  Test login  ${OPERATOR_LOGIN.email} / ${OPERATOR_LOGIN.password} (more in dev/README.md)
  Simulator   ${apiUrl}/dev
  Admin       ${apiUrl}/admin/
  Metro       http://${expoHost}:${metro} (for a development build on a phone)
`);

  const hostFlag = lanHost ? "--lan" : "--localhost";
  const env = {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: expoHost,
  };
  await runUntilStopped([
    ...createServerCommands(serverOptions, RELOAD_FLAGS),
    { name: "metro", command: `expo start --dev-client ${hostFlag} --port ${metro}`, env },
    { name: "preview", command: `expo start dev --web ${hostFlag} --port ${preview}`, env },
  ]);
}

void startDevelopment();
