// PLACEHOLDER
function ChangePasswordScreen(): null {
  return null;
}

export { ChangePasswordScreen };
