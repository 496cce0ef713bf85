export function DueTodaySection(): null {
  return null;
}
