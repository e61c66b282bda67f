// PLACEHOLDER
function ProgramDetailScreen(): null {
  return null;
}

export { ProgramDetailScreen };
