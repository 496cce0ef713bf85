import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLocationOutline } from 'react-icons/io5';

import { formatPeriod } from '@/i18n/reportText';

import { CheckInsByDay } from './CheckInsByDay';
import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { PeriodPicker, RepFilter } from '../components/filters';
import { Card, Page } from '../components/Page';
import { EmptyState, QueryView } from '../components/states';
import { usePeriod } from '../hooks/usePeriod';
import { useFormat, useSession } from '../hooks/useSession';
import { useUrlParams } from '../hooks/useUrlParams';

const CheckInMap = lazy(() => import('./CheckInMap'));

export default function CheckInsPage(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { googleMapsKey } = useSession();
  const [{ rep }] = useUrlParams();
  const { period, preset } = usePeriod('week');
  const query = { ...period, repId: rep };
  const checkInsQuery = useApiQuery(['checkIns', query], () =>
    api.request('get', '/check-ins', { query }),
  );
  return (
    <Page
      title={t('checkIns.title')}
      subtitle={formatPeriod(t, formatters, period)}
      actions={
        <>
          <PeriodPicker period={period} preset={preset} />
          <RepFilter />
        </>
      }
    >
      <QueryView query={checkInsQuery}>
        {({ checkIns, hasMore }) =>
          checkIns.length === 0 ? (
            <Card>
              <EmptyState
                icon={IoLocationOutline}
                hue="red"
                title={t('checkIns.emptyTitle')}
                message={t('dashboard.noCheckIns')}
              />
            </Card>
          ) : (
            <>
              {hasMore && (
                <p className="notice">{t('checkIns.latestCount', { count: checkIns.length })}</p>
              )}
              {googleMapsKey && (
                <Suspense>
                  <CheckInMap
                    key={JSON.stringify(query)}
                    apiKey={googleMapsKey}
                    checkIns={checkIns}
                  />
                </Suspense>
              )}
              <CheckInsByDay checkIns={checkIns} />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
