import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Returns the remaining seconds. It stops in the background, and restarts in the foreground. */
export function useCountdown(durationSeconds: number, onFinish: () => void): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const [appState, setAppState] = useState<AppStateStatus>(AppState.currentState);
  const isSuspended = appState === 'background' || appState === 'inactive';
  const finishCountdown = useEffectEvent(onFinish);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setAppState(state);
      setRemainingSeconds((seconds) => (seconds > 0 ? durationSeconds : 0));
    });
    return () => subscription.remove();
  }, [durationSeconds]);

  useEffect(() => {
    if (isSuspended || remainingSeconds === 0) return;
    const timer = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      if (remainingSeconds === 1) finishCountdown();
    }, 1000);
    return () => clearTimeout(timer);
  }, [isSuspended, remainingSeconds]);

  return remainingSeconds;
}
