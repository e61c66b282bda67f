// PLACEHOLDER
function SettingsScreen(): null {
  return null;
}

export { SettingsScreen };
