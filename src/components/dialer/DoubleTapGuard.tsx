import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, which were aimed at the controls that it replaced. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View pointerEvents={isReady ? 'auto' : 'none'} style={{ gap: 12 }}>
      {children}
    </View>
  );
}
