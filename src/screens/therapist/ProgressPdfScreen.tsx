// PLACEHOLDER
function ProgressPdfScreen(): null {
  return null;
}

export { ProgressPdfScreen };
