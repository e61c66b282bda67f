// PLACEHOLDER
function MessagesScreen(): null {
  return null;
}

export { MessagesScreen };
