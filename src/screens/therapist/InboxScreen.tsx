// PLACEHOLDER
function InboxScreen(): null {
  return null;
}

export { InboxScreen };
