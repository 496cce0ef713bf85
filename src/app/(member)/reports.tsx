import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, SkeletonRows } from '@/components/common';
import { ActivityReportView } from '@/components/reports/ActivityReportView';
import { ChartSkeleton } from '@/components/reports/ChartCard';
import { PeriodPicker } from '@/components/reports/PeriodPicker';
import { RepFilter } from '@/components/reports/RepFilter';
import { ReportScroll } from '@/components/reports/ReportScroll';
import type { PeriodSelection } from '@/domain/periods';
import { useCachedReport } from '@/hooks/useCachedReport';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { fetchActivityReport } from '@/services/reports';

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const params = useLocalSearchParams<{ repId?: string }>();
  const [repId, setRepId] = useState((isManager && params.repId) || null);
  const [selection, setSelection] = useState<PeriodSelection>('week');
  const outcomeTable = useDisclosure();
  const activityTable = useDisclosure();
  const query = useCachedReport(['activity', repId], selection, (session, period) =>
    fetchActivityReport(session, period, repId),
  );
  const header = (
    <Header
      title={t('modules.reports')}
      actions={isManager && <RepFilter repId={repId} onChange={setRepId} />}
    >
      <PeriodPicker value={selection} onChange={setSelection} />
    </Header>
  );
  const skeleton = (
    <>
      <ChartSkeleton />
      <SkeletonRows rowCount={3} />
    </>
  );
  return (
    <Screen header={header}>
      <ReportScroll query={query} skeleton={skeleton}>
        {(report) => (
          <ActivityReportView
            report={report}
            outcomeTable={outcomeTable}
            activityTable={activityTable}
          />
        )}
      </ReportScroll>
    </Screen>
  );
}
