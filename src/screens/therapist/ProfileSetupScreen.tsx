// PLACEHOLDER
function ProfileSetupScreen(): null {
  return null;
}

export { ProfileSetupScreen };
