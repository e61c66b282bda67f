import type { ReactElement } from "react";

import { MessageThread } from "@/components/messages/MessageThread";
import { TherapistHeader } from "@/components/messages/TherapistHeader";
import { Screen } from "@/components/ui/Screen";
import { useOwnPatientId } from "@/context/user-context";

function MessagesScreen(): ReactElement {
  const patientId = useOwnPatientId();

  return (
    <Screen header={<TherapistHeader />}>
      <MessageThread patientId={patientId} />
    </Screen>
  );
}

export { MessagesScreen };
