// PLACEHOLDER
function ResetPasswordScreen(): null {
  return null;
}

export { ResetPasswordScreen };
