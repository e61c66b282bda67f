// PLACEHOLDER
function PlayerBar(): null {
  return null;
}

export { PlayerBar };
