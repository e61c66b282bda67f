// PLACEHOLDER
function TemplatesScreen(): null {
  return null;
}

export { TemplatesScreen };
