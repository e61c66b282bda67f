// PLACEHOLDER
function JoinScreen(): null {
  return null;
}

export { JoinScreen };
