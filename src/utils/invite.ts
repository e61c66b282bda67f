import type { Schemas } from "@/api/types";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";

type Invite = Schemas["Invite"];

function buildJoinLink(code: string): string {
  return `muruna://join?code=${code}`;
}

/** A cached invite can be past its expiry although the server last called it pending. */
function getInviteStatus(
  invite: Invite | null,
  now: number
): Schemas["InviteStatus"] {
  if (!invite) return "revoked";
  const isExpired =
    invite.status === "pending" && Date.parse(invite.expiresAt) <= now;
  return isExpired ? "expired" : invite.status;
}

/** Returns the message that shares `invite`, in the patient's language. */
function buildInviteText(
  { name, language, userId }: Schemas["Patient"],
  { code, expiresAt }: Invite,
  therapistName: string
): string {
  const t = i18n.getFixedT(language);
  const purpose = userId ? "recovery" : "join";
  // On their own lines, the code and the link are easy to copy and keep their order in Arabic.
  return [
    t(`patients.invite.${purpose}.greeting`, { name, therapistName }),
    t("patients.invite.textInstructions"),
    code,
    t("patients.invite.textExpiry", { date: formatDate(expiresAt, language) }),
    buildJoinLink(code),
  ].join("\n");
}

export { buildInviteText, buildJoinLink, getInviteStatus };
