import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { requestDiscardConfirmation } from "@/context/dialog-store";

type LeaveGuard = {
  /** Skips the confirmation from now on. Call it after a save, before navigating. */
  allowLeaving: () => void;
};

/** Asks for confirmation before the screen is removed with unsaved changes. */
function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await requestDiscardConfirmation())) {
      navigation.dispatch(data.action);
    }
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return { allowLeaving };
}

export { useLeaveGuard };
