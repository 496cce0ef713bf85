import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disclosure } from '@/hooks/useDisclosure';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Card, Column, IconButton, IconTile, Row, SkeletonBlock, Text } from '../common';
import { type ChartSlice, PieChart } from './PieChart';
import { SliceTable } from './SliceTable';

interface ChartCardProps {
  title: string;
  /** What the total counts, such as "calls". */
  unit: string;
  tableHeading: string;
  emptyMessage: string;
  slices: ChartSlice[];
  table: Disclosure;
}

export function ChartCard({
  title,
  unit,
  tableHeading,
  emptyMessage,
  slices,
  table,
}: ChartCardProps): ReactNode {
  const isTable = table.isOpen;
  const isEmpty = slices.length === 0;
  return (
    <Card style={{ paddingTop: 10 }}>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {!isEmpty && <ChartTableToggle title={title} chartIcon="pie-chart" table={table} />}
      </Row>
      {isEmpty && (
        <Row gap={12}>
          <IconTile icon="pie-chart-outline" hue="slate" size={56} />
          <Text variant="secondary" color="textSecondary" fill>
            {emptyMessage}
          </Text>
        </Row>
      )}
      {!isEmpty && isTable && <SliceTable slices={slices} heading={tableHeading} />}
      {!isEmpty && !isTable && <PieChart slices={slices} unit={unit} />}
    </Card>
  );
}

interface ChartTableToggleProps {
  title: string;
  chartIcon: 'pie-chart' | 'bar-chart';
  table: Disclosure;
}

export function ChartTableToggle({ title, chartIcon, table }: ChartTableToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={table.isOpen ? `${chartIcon}-outline` : chartIcon}
        hue={table.isOpen ? undefined : 'blue'}
        label={t('reports.showChart', { title })}
        onPress={table.close}
      />
      <IconButton
        icon="list"
        hue={table.isOpen ? 'blue' : undefined}
        label={t('reports.showTable', { title })}
        onPress={table.open}
      />
    </>
  );
}

export function ChartSkeleton(): ReactNode {
  return (
    <Card gap={24}>
      <SkeletonBlock width="45%" height={22} />
      <Row gap={20}>
        <SkeletonBlock width={136} height={136} />
        <Column fill gap={16}>
          <SkeletonBlock width="100%" height={14} />
          <SkeletonBlock width="80%" height={14} />
          <SkeletonBlock width="90%" height={14} />
        </Column>
      </Row>
    </Card>
  );
}
