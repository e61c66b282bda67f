// PLACEHOLDER
function RemindersScreen(): null {
  return null;
}

export { RemindersScreen };
