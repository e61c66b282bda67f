import type { Schemas } from "@/api/types";

import { html, type Html, type HtmlValue } from "./html";

type Author = Schemas["TherapistSummary"];

/** Returns the therapist whose name is on the documents that `user` exports. */
function getAuthor({ therapist, displayName, profile }: Schemas["Me"]): Author {
  return (
    therapist ?? {
      displayName,
      profession: profile?.profession ?? "",
      clinicName: profile?.clinic?.name ?? null,
    }
  );
}

function renderLetterhead(
  { clinicName, displayName, profession }: Author,
  documentType: HtmlValue
): Html {
  return html`
    <div class="letterhead">
      <div>
        <strong><bdi>${clinicName ?? displayName}</bdi></strong>
        <p class="muted">
          ${clinicName !== null && html`<bdi>${displayName}</bdi> ·`}
          <bdi>${profession}</bdi>
        </p>
      </div>
      <div class="document-type">${documentType}</div>
    </div>
  `;
}

function renderFact(label: HtmlValue, value: HtmlValue): Html {
  return html`
    <div>
      <div class="label">${label}</div>
      <strong>${value}</strong>
    </div>
  `;
}

export type { Author };
export { getAuthor, renderFact, renderLetterhead };
