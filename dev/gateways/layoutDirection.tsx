import { type ReactNode, useEffect } from 'react';
import { I18nManager, View } from 'react-native';
import { create } from 'zustand';

// React Native mirrors `textAlign: 'left'` in a right-to-left layout. Browsers do not.
const MIRRORED_TEXT_CSS = `[dir='rtl'] [style*='text-align: left'] { text-align: right !important }
[dir='rtl'] textarea:placeholder-shown { direction: rtl; unicode-bidi: normal }`;

const useDirection = create(() => ({ dir: 'ltr' }));

export async function setLayoutDirection(isRightToLeft: boolean): Promise<void> {
  I18nManager.isRTL = isRightToLeft;
  useDirection.setState({ dir: isRightToLeft ? 'rtl' : 'ltr' });
}

/** Remounts the app when the direction changes, as the restart on a phone does. */
export function LayoutDirectionRoot({ children }: { children: ReactNode }): ReactNode {
  const directionProps = useDirection();
  // A modal is rendered outside this view.
  useEffect(() => {
    document.dir = directionProps.dir;
  }, [directionProps.dir]);
  return (
    <View key={directionProps.dir} {...directionProps} style={{ flex: 1 }}>
      <style>{MIRRORED_TEXT_CSS}</style>
      {children}
    </View>
  );
}
