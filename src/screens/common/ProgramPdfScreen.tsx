// PLACEHOLDER
function ProgramPdfScreen(): null {
  return null;
}

export { ProgramPdfScreen };
