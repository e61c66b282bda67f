import { type ReactElement, useTransition } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { showToast } from "@/context/toast-store";
import { showErrorToast } from "@/hooks/forms/server-errors";

type ResendCodeButtonProps = { onResend: () => Promise<void> };

function ResendCodeButton({ onResend }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSending, startSending] = useTransition();

  async function resendCode(): Promise<void> {
    try {
      await onResend();
      showToast({ message: t("auth.codeSent") });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      variant="text"
      size="small"
      label={t("auth.resendCode")}
      isBusy={isSending}
      onPress={() => startSending(resendCode)}
    />
  );
}

export { ResendCodeButton };
