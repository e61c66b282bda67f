const GROUP_LENGTH = 4;

/** Splits a code or a sign-in ID into two groups for reading: "7K3M 9QXA". */
function formatCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

export { formatCode };
