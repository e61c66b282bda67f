// Prepares the development database, then runs the server's processes and both bundlers.
const { spawnSync } = require("node:child_process");

const { concurrently } = require("concurrently");
const { lanNetworkSync } = require("lan-network");

const API_PORT = 8000;
const PREVIEW_PORT = 8082;
const POETRY_RUN = "poetry -C server run";

process.env.DJANGO_SETTINGS_MODULE = "dev.settings";

for (const command of ["prepare_database", "load_demo_data"]) {
  const { status } = spawnSync(`${POETRY_RUN} python manage.py ${command}`, {
    shell: true,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(1);
}

const { address } = lanNetworkSync();
const phoneApiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${address}:${API_PORT}`;

console.log(`
Browser preview:    http://localhost:${PREVIEW_PORT}
Second preview:     http://127.0.0.1:${PREVIEW_PORT} (separate storage, so it acts as another phone)
Development build:  http://${address}:8081, with the API at ${phoneApiUrl}
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: `${POETRY_RUN} uvicorn dev.asgi:application --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir apps --reload-dir config`,
    },
    {
      name: "worker",
      command: `${POETRY_RUN} celery --quiet -A config worker --pool threads`,
    },
    {
      name: "scheduler",
      command: `${POETRY_RUN} celery --quiet -A config beat --schedule var/celerybeat-schedule`,
    },
    {
      name: "phone",
      command: "expo start --dev-client",
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: "preview",
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { EXPO_UNSTABLE_HEADLESS: "1" },
    },
  ],
  { killOthersOn: "failure", prefixColors: "auto" }
);
result.catch(() => process.exit(1));
