import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPersonAddOutline } from 'react-icons/io5';

import { formatPeriod } from '@/i18n/reportText';

import { BillingCard } from './BillingCard';
import { InviteDialog } from './InviteDialog';
import { MemberTable } from './MemberTable';
import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { Button } from '../components/Button';
import { PeriodPicker } from '../components/filters';
import { Card, Page } from '../components/Page';
import { QueryView } from '../components/states';
import { usePeriod } from '../hooks/usePeriod';
import { useFormat } from '../hooks/useSession';

export default function TeamPage(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { period, preset } = usePeriod('month');
  const [isInviting, setIsInviting] = useState(false);
  const teamQuery = useApiQuery(['team', period], () =>
    api.request('get', '/team', { query: period }),
  );
  return (
    <Page
      title={t('modules.team')}
      subtitle={formatPeriod(t, formatters, period)}
      actions={
        <>
          <PeriodPicker period={period} preset={preset} />
          <Button variant="primary" icon={IoPersonAddOutline} onClick={() => setIsInviting(true)}>
            {t('team.invite')}
          </Button>
        </>
      }
    >
      <Card>
        <QueryView query={teamQuery}>
          {({ members }) => <MemberTable members={members} />}
        </QueryView>
      </Card>
      <BillingCard />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
