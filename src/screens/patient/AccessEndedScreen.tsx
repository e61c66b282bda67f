// PLACEHOLDER
function AccessEndedScreen(): null {
  return null;
}

export { AccessEndedScreen };
