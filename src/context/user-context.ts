import { createContext, use } from "react";

import type { Schemas } from "@/api/types";

const UserContext = createContext<Schemas["Me"] | null>(null);

/** Returns the signed-in user. Every screen behind the sign-in gate has one. */
function useUser(): Schemas["Me"] {
  const user = use(UserContext);
  if (!user) throw new Error("useUser was called outside UserContext");
  return user;
}

/** Returns the id of the signed-in patient's own record. */
function useOwnPatientId(): string {
  const { patientId, role } = useUser();
  if (!patientId)
    throw new Error(`useOwnPatientId was called for role ${role}`);
  return patientId;
}

export { useOwnPatientId, UserContext, useUser };
