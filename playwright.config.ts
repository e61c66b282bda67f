import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";
import which from "which";

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from "./e2e/support/environment";

const apiServer = {
  command: [
    "poetry run python manage.py prepare_database --reset",
    "poetry run python manage.py load_demo_data",
    `poetry run uvicorn dev.asgi:application --port ${API_PORT} --log-level warning`,
  ].join(" && "),
  url: `${API_URL}/health`,
  cwd: "server",
  env: SERVER_ENVIRONMENT,
  timeout: 180_000,
  reuseExistingServer: !process.env.CI,
};

const jobWorker = {
  command: "poetry run celery --quiet -A config worker --pool solo",
  cwd: "server",
  env: SERVER_ENVIRONMENT,
};

const previewServer = {
  command: [
    // Metro's default is one worker on two cores.
    `expo export --platform web --max-workers ${availableParallelism()} dev`,
    `serve dev/dist --single --no-request-logging --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
  ].join(" && "),
  url: PREVIEW_URL,
  env: { NO_UPDATE_CHECK: "1" },
  timeout: 600_000,
};

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screens", testDir: "e2e/screens", testMatch: "*.screens.ts" },
    {
      name: "benchmark",
      testDir: "e2e/benchmarks",
      testMatch: "*.benchmark.ts",
      workers: 1,
      timeout: 300_000,
    },
  ],
  webServer: [
    apiServer,
    jobWorker,
    ...(process.env.E2E_PREVIEW_URL ? [] : [previewServer]),
  ],
});
