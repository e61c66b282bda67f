// PLACEHOLDER
function useUnreadCount(): number {
  return 0;
}

export { useUnreadCount };
