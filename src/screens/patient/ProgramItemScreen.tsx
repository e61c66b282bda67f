// PLACEHOLDER
function ProgramItemScreen(): null {
  return null;
}

export { ProgramItemScreen };
