// PLACEHOLDER
function ReviewSettingsScreen(): null {
  return null;
}

export { ReviewSettingsScreen };
