import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoDownloadOutline, IoList, IoPieChart } from 'react-icons/io5';

import { formatCsv } from '@/domain/csv/rows';
import type { Period } from '@/domain/periods';

import { IconButton } from '../components/Button';
import { Card } from '../components/Page';
import { downloadCsv } from '../downloadCsv';
import { useUrlParams } from '../hooks/useUrlParams';

interface DownloadButtonProps {
  title: string;
  period: Period;
  csvRows: (string | number)[][];
}

export function DownloadButton({ title, period, csvRows }: DownloadButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={IoDownloadOutline}
      label={t('dashboard.downloadCsv')}
      onClick={() => downloadCsv([title, period.startDate, period.endDate], formatCsv(csvRows))}
    />
  );
}

interface ChartCardProps extends DownloadButtonProps {
  /** The URL parameter that holds this card's view. */
  paramName: string;
  chartIcon?: IconType;
  chart: ReactNode;
  table: ReactNode;
}

export function ChartCard({
  paramName,
  chartIcon = IoPieChart,
  chart,
  table,
  ...downloadProps
}: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const [params, updateParams] = useUrlParams();
  const { title } = downloadProps;
  const isTable = params[paramName] === 'table';
  const actions = (
    <div className="row dense">
      <IconButton
        icon={chartIcon}
        label={t('reports.showChart', { title })}
        aria-pressed={!isTable}
        onClick={() => updateParams({ [paramName]: undefined })}
      />
      <IconButton
        icon={IoList}
        label={t('reports.showTable', { title })}
        aria-pressed={isTable}
        onClick={() => updateParams({ [paramName]: 'table' })}
      />
      <DownloadButton {...downloadProps} />
    </div>
  );
  return (
    <Card title={title} actions={actions}>
      {isTable ? table : chart}
    </Card>
  );
}
