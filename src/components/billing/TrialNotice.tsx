export function TrialNotice(): null {
  return null;
}
