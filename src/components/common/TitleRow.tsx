import type { ReactNode } from 'react';

import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

/** A record's title, with its amount or status at the end, or below it when text is large. */
export function TitleRow({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const isTextLarge = useIsTextLarge();
  const Stack = isTextLarge ? Column : Row;
  return (
    <Stack align="flex-start" gap={isTextLarge ? 0 : 8}>
      <Text weight="semibold" numberOfLines={3} fill={!isTextLarge}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
