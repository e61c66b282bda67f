import path from "node:path";

const API_PORT = process.env.E2E_API_PORT ?? "8001";
const API_URL = `http://127.0.0.1:${API_PORT}`;

const PREVIEW_PORT = 8083;
/** Set E2E_PREVIEW_URL to use a running preview instead of exporting one. */
const PREVIEW_URL =
  process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

const DATA_DIRECTORY = path.resolve(`server/var/e2e-${API_PORT}`);
const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, "mail");

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@127.0.0.1:5432"
);
databaseUrl.pathname = `muruna_e2e_${API_PORT}`;
const redisUrl = new URL(process.env.REDIS_URL ?? "redis://127.0.0.1:6379");
// Database 0 belongs to `npm run dev`, whose worker would take the tests' jobs.
redisUrl.pathname = String(1 + (Number(API_PORT) % 15));

const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: "dev.settings",
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
  MEDIA_ROOT: path.join(DATA_DIRECTORY, "media"),
  EMAIL_FILE_PATH: MAIL_DIRECTORY,
};

export {
  API_PORT,
  API_URL,
  MAIL_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
};
