import { randomUUID } from "node:crypto";

import { API_URL } from "./environment";

const PASSWORD = "correct-horse-battery";
const DEMO_PASSWORD = "muruna-demo-2027";

/** Calls `route`, such as "POST /patients", as `account` (null for anonymous) and returns its body. */
async function callApi(account, route, body?) {
  const [method, path] = route.split(" ");
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      // The server may close an idle connection just as the next call reuses it.
      Connection: "close",
      ...(account && { Authorization: `Bearer ${account.tokens.access}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${route} failed with status ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

async function createTherapist(profile = {}) {
  const email = `${randomUUID()}@example.com`;
  const tokens = await callApi(null, "POST /auth/signup", {
    email,
    password: PASSWORD,
  });
  const user = await callApi({ tokens }, "PUT /me/profile", {
    displayName: "Maryam Khalil",
    profession: "Physiotherapist",
    language: "en",
    ...profile,
  });
  return { ...user, tokens };
}

function invitePatient(therapist, fields = {}) {
  return callApi(therapist, "POST /patients", {
    name: "Sam Test",
    dob: "1961-03-14",
    ...fields,
  });
}

/** Returns a patient record that has joined, with the tokens of its account. */
async function createPatient(therapist, { language = "en", ...fields } = {}) {
  const patient = await invitePatient(therapist, { language, ...fields });
  const tokens = await callApi(null, "POST /invites/redeem", {
    code: patient.invite.code,
    password: PASSWORD,
    language,
  });
  return { ...patient, tokens };
}

/** Signs in as a demo user, such as "maryam". Tests share these accounts, so only read from them. */
async function signInToDemo(name) {
  const tokens = await callApi(null, "POST /auth/signin", {
    email: `${name}@muruna.test`,
    password: DEMO_PASSWORD,
  });
  return { ...(await callApi({ tokens }, "GET /me")), tokens };
}

export {
  callApi,
  createPatient,
  createTherapist,
  invitePatient,
  PASSWORD,
  signInToDemo,
};
