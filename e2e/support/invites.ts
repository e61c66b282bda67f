import { execFileSync } from "node:child_process";

import { SERVER_ENVIRONMENT } from "./environment";

/** Moves an invite's expiry into the past, which no API route can do. */
function expireInvite(code) {
  const statement = `Invite.objects.filter(code="${code}").update(expires_at="2020-01-01T00:00Z")`;
  execFileSync(
    "poetry",
    ["run", "python", "manage.py", "shell", "--command", statement],
    {
      cwd: "server",
      env: { ...process.env, ...SERVER_ENVIRONMENT },
    }
  );
}

export { expireInvite };
