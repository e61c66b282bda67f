import type { ReactElement } from "react";

import { PatientProfileForm } from "@/components/account/PatientProfileForm";
import { TherapistProfileForm } from "@/components/account/TherapistProfileForm";
import { useUser } from "@/context/user-context";

function EditProfileScreen(): ReactElement {
  const { displayName, profile } = useUser();

  if (profile) {
    return <TherapistProfileForm displayName={displayName} profile={profile} />;
  }
  return <PatientProfileForm displayName={displayName} />;
}

export { EditProfileScreen };
