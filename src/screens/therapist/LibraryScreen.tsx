// PLACEHOLDER
function LibraryScreen(): null {
  return null;
}

export { LibraryScreen };
