// PLACEHOLDER
function ProgramBuilderScreen(): null {
  return null;
}

export { ProgramBuilderScreen };
