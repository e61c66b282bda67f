import { type ReactElement, useState } from "react";

import { ResetConfirmationForm } from "@/components/auth/ResetConfirmationForm";
import { ResetRequestForm } from "@/components/auth/ResetRequestForm";
import type { ScreenProps } from "@/navigation/routes";

function ResetPasswordScreen({
  route,
}: ScreenProps<"ResetPassword">): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <ResetConfirmationForm
        email={email}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return <ResetRequestForm initialEmail={email} onCodeSent={handleCodeSent} />;
}

export { ResetPasswordScreen };
