import type { ReactNode } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { type Tile, TileGrid } from './TileGrid';

/** A grid of actions that closes when one is chosen. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: Tile[] }): ReactNode {
  function runAction(action: Tile): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <TileGrid
        tiles={actions.map((action) => ({ ...action, onPress: () => runAction(action) }))}
        maxColumnCount={actions.length === 4 ? 2 : Math.min(actions.length, 3)}
      />
    </Sheet>
  );
}
