export function useTaskReminders(): void {}
