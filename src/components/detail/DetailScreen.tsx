import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/useSync';
import { GUTTER } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import {
  BackButton,
  Column,
  HeaderDisc,
  HeaderSurface,
  type Option,
  Row,
  Screen,
  Text,
  UnderlineTabs,
  useBottomPadding,
} from '../common';
import { StatusBanner } from '../common/StatusBanner';

const TITLE_SCROLL_THRESHOLD = 36;

interface DetailScreenProps {
  /** Appears in the header once `summary` has scrolled away. */
  title: string;
  headerActions: ReactNode;
  summary: ReactNode;
  /** The route parameter `tab` selects one by its value. */
  tabs: (Option<string> & { content: ReactNode })[];
}

export function DetailScreen({
  title,
  headerActions,
  summary,
  tabs,
}: DetailScreenProps): ReactNode {
  const styles = useStyles();
  const refresh = usePullToRefresh();
  const params = useLocalSearchParams<{ tab?: string }>();
  const activeTab = tabs.find((tab) => tab.value === params.tab) ?? tabs[0];
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);

  const header = (
    <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
      <HeaderSurface>
        <Row gap={12}>
          <BackButton />
          <Text variant="heading" color="onHeader" numberOfLines={1} fill>
            {isCollapsed ? title : ''}
          </Text>
          {headerActions}
        </Row>
      </HeaderSurface>
    </View>
  );
  return (
    <Screen header={header} hasStatusBanner={false}>
      <ScrollView
        stickyHeaderIndices={[1]}
        scrollEventThrottle={32}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refresh} />}
        onScroll={(event) =>
          setIsCollapsed(event.nativeEvent.contentOffset.y > TITLE_SCROLL_THRESHOLD)
        }
      >
        <View style={styles.summary}>
          <HeaderDisc offsetY={headerHeight} />
          {summary}
        </View>
        <View style={styles.stickyBar}>
          <StatusBanner />
          <UnderlineTabs
            options={tabs}
            value={activeTab?.value}
            onChange={(tab) => router.setParams({ tab })}
          />
        </View>
        <TabContent>{activeTab?.content}</TabContent>
      </ScrollView>
    </Screen>
  );
}

function TabContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={12} style={{ padding: GUTTER, paddingBottom: useBottomPadding() }}>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    backgroundColor: colors.headerBackground,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
    gap: 8,
    overflow: 'hidden',
  },
  stickyBar: { backgroundColor: colors.background },
}));
