// PLACEHOLDER
function SignInScreen(): null {
  return null;
}

export { SignInScreen };
