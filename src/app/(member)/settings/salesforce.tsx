import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, QueryView, Screen, ScreenScroll, SkeletonRows } from '@/components/common';
import { ConnectionDetails } from '@/components/salesforce/ConnectionDetails';
import { ConnectPrompt } from '@/components/salesforce/ConnectPrompt';
import { useServerQuery } from '@/hooks/useServerQuery';
import { fetchSalesforceStatus, type SalesforceStatus } from '@/services/salesforce';

const ACTIVE_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 30_000;

/** The status can change at any moment during a sync, or while the manager signs in. */
function getRefetchIntervalMs(status: SalesforceStatus | undefined): number | false {
  if (!status?.isConfigured) return false;
  const { connection } = status;
  const isIdle =
    connection && !connection.isSyncing && connection.errorCode !== 'salesforce_reconnect';
  return isIdle ? IDLE_POLL_INTERVAL_MS : ACTIVE_POLL_INTERVAL_MS;
}

export default function SalesforceScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(['salesforce'], fetchSalesforceStatus, { getRefetchIntervalMs });
  return (
    <Screen header={<Header title={t('settings.salesforce')} />}>
      <ScreenScroll>
        <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {({ connection, isConfigured }) =>
            connection ? (
              <ConnectionDetails connection={connection} />
            ) : (
              <ConnectPrompt isConfigured={isConfigured} />
            )
          }
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
