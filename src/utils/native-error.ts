const NATIVE_ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/;

/** Returns the code of an Expo module's error, such as "ERR_PRINT_INCOMPLETE". */
function getNativeErrorCode(error: unknown): string | null {
  const code =
    error instanceof Error && "code" in error ? String(error.code) : "";
  return NATIVE_ERROR_CODE_PATTERN.test(code) ? code : null;
}

export { getNativeErrorCode };
