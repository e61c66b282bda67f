// PLACEHOLDER
function ProgramScreen(): null {
  return null;
}

export { ProgramScreen };
