// PLACEHOLDER
function useReminderSync(): void {
  
}

export { useReminderSync };
