import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { ApiError, getErrorMessage, translateErrorCode } from "@/api/errors";
import { showToast } from "@/context/toast-store";

function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: "danger" });
}

/**
 * Shows the field errors of `error` beside their fields, and any other error as a toast.
 * `fieldsByCode` names the field that a request-level error code belongs to.
 */
function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
  fieldsByCode: Record<string, FieldPath<Values>> = {}
): void {
  if (!(error instanceof ApiError)) return showErrorToast(error);

  const codeField = fieldsByCode[error.code];
  const fieldErrors = Object.entries(
    codeField ? { [codeField]: [error.code] } : error.fields
  ).filter(([name]) => name in form.getValues());
  if (fieldErrors.length === 0) return showErrorToast(error);

  for (const [name, [code = "invalid"]] of fieldErrors) {
    form.setError(
      name as FieldPath<Values>,
      { message: translateErrorCode(code) },
      { shouldFocus: true }
    );
  }
}

export { showErrorToast, showFormError };
