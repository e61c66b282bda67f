// PLACEHOLDER
function SignUpScreen(): null {
  return null;
}

export { SignUpScreen };
