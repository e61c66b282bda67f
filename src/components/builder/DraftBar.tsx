// PLACEHOLDER
function DraftBar(): null {
  return null;
}

export { DraftBar };
