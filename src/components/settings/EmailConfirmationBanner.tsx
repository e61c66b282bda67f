import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ResendCodeButton } from "@/components/account/ResendCodeButton";
import { Banner } from "@/components/ui/Banner";
import { PromptSheet } from "@/components/ui/PromptSheet";
import { showToast } from "@/context/toast-store";
import {
  useConfirmEmail,
  useResendEmailCode,
} from "@/hooks/account/credentials";
import { codeSchema } from "@/utils/field-schemas";
import { isolateLeftToRight } from "@/utils/text-direction";

type EmailConfirmationBannerProps = { email: string };

function EmailConfirmationBanner({
  email,
}: EmailConfirmationBannerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const confirmEmail = useConfirmEmail();
  const resendCode = useResendEmailCode();

  async function submitCode(code: string): Promise<void> {
    await confirmEmail.mutateAsync(code);
    showToast({ message: t("account.email.confirmed") });
  }

  return (
    <>
      <Banner
        tone="accent"
        icon="envelope"
        message={t("account.email.confirmTitle")}
        action={{
          label: t("account.email.enterCode"),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <PromptSheet
          title={t("account.email.confirmTitle")}
          subtitle={t("account.email.confirmMessage", {
            email: isolateLeftToRight(email),
          })}
          label={t("auth.emailedCode")}
          type="code"
          schema={codeSchema}
          submitLabel={t("account.email.confirm")}
          onSubmit={submitCode}
          fieldErrorCode="code_invalid"
          onClose={() => setIsSheetOpen(false)}
        >
          <ResendCodeButton onResend={resendCode.mutateAsync} />
        </PromptSheet>
      )}
    </>
  );
}

export { EmailConfirmationBanner };
