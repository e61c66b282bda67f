import type { ReactElement } from "react";

import { SheetProvider } from "@/components/ui/SheetProvider";
import { UserContext } from "@/context/user-context";
import { useMe } from "@/hooks/account/me";
import { AccountLoadingScreen } from "@/screens/common/AccountLoadingScreen";

import { PatientNavigator } from "./PatientNavigator";
import { TherapistNavigator } from "./TherapistNavigator";

function SignedInNavigator(): ReactElement {
  const meQuery = useMe();
  const user = meQuery.data;

  if (!user) return <AccountLoadingScreen query={meQuery} />;
  return (
    <UserContext value={user}>
      {/* Sheets render here, so their content can read the account and the user. */}
      <SheetProvider>
        {user.role === "therapist" ?
          <TherapistNavigator />
        : <PatientNavigator />}
      </SheetProvider>
    </UserContext>
  );
}

export { SignedInNavigator };
