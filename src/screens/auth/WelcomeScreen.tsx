// PLACEHOLDER
function WelcomeScreen(): null {
  return null;
}

export { WelcomeScreen };
