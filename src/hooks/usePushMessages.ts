export function usePushMessages(): void {}
