export function CollectedTodayTile(): null {
  return null;
}
