// PLACEHOLDER
function ProgramHistoryScreen(): null {
  return null;
}

export { ProgramHistoryScreen };
