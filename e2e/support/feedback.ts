import { randomUUID } from "node:crypto";

import { callApi } from "./accounts";

/** Submits today's feedback through the API, with the first item of `program` completed. */
function submitFeedback(patient, program, fields = {}) {
  return callApi(patient, "POST /feedback", {
    id: randomUUID(),
    programId: program.id,
    programVersion: program.version,
    date: patient.today,
    completedItemIds: [program.items[0].id],
    pain: 3,
    difficulty: 2,
    submittedAt: new Date().toISOString().replace("Z", "+00:00"),
    ...fields,
  });
}

export { submitFeedback };
