import { useTranslation } from "react-i18next";

import { authActions } from "@/context/auth-store";
import { requestConfirmation } from "@/context/dialog-store";
import { useExerciseDrafts } from "@/context/exercise-draft-store";
import { useHasOpenDraft } from "@/context/program-draft-store";
import { useUser } from "@/context/user-context";
import { useUnsentCount } from "@/hooks/sync/outbox";
import { formatCode } from "@/utils/codes";
import { isolateLeftToRight } from "@/utils/text-direction";

/** Returns a function that signs out after a confirmation that names what would be lost. */
function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { username } = useUser();
  const unsentCount = useUnsentCount();
  const exerciseDrafts = useExerciseDrafts();
  const hasDrafts = useHasOpenDraft() || exerciseDrafts.length > 0;
  const isDestructive = unsentCount > 0 || hasDrafts;

  return async function signOut(): Promise<void> {
    const paragraphs = [
      !isDestructive && t("account.signOut.message"),
      unsentCount > 0 && t("account.signOut.unsent", { count: unsentCount }),
      hasDrafts && t("account.signOut.drafts"),
      username &&
        t("account.signOut.signInId", {
          signInId: isolateLeftToRight(formatCode(username)),
        }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t("account.signOut.title"),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("account.signOut.action"),
      isDestructive,
    });
    if (isConfirmed) await authActions.signOut("requested");
  };
}

export { useSignOut };
