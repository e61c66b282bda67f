import { readdirSync, readFileSync, mkdirSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { MAIL_DIRECTORY } from "./environment";

const CODE_LINE_PATTERN = /^[A-Z0-9]{8}$/m;

function findEmail(recipient, subject) {
  mkdirSync(MAIL_DIRECTORY, { recursive: true });
  return readdirSync(MAIL_DIRECTORY)
    .flatMap((name) =>
      readFileSync(path.join(MAIL_DIRECTORY, name), "utf8").split(
        "-".repeat(79)
      )
    )
    .find(
      (email) =>
        email.includes(recipient) && email.includes(`Subject: ${subject}`)
    );
}

/** Waits for the email to `recipient` whose subject starts with `subject`, and returns its code. */
async function readEmailedCode(recipient, subject) {
  await expect
    .poll(() => findEmail(recipient, subject) ?? "", { timeout: 30_000 })
    .toMatch(CODE_LINE_PATTERN);
  return CODE_LINE_PATTERN.exec(findEmail(recipient, subject))[0];
}

export { readEmailedCode };
