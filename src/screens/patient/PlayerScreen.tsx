// PLACEHOLDER
function PlayerScreen(): null {
  return null;
}

export { PlayerScreen };
