// PLACEHOLDER
function ChangeEmailScreen(): null {
  return null;
}

export { ChangeEmailScreen };
