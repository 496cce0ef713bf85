import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallingHoursForm } from '@/components/campaigns/CallingHoursForm';
import { Header, ListRow, Notice, RowGroup, Screen, ScreenScroll } from '@/components/common';
import { useCallingHoursText } from '@/hooks/useCallingHoursText';
import { useAccount } from '@/hooks/useSession';

export default function CallingHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const hoursText = useCallingHoursText();
  if (isManager) return <CallingHoursForm />;
  return (
    <Screen header={<Header title={t('settings.callingHours')} />}>
      <ScreenScroll>
        <RowGroup>
          <ListRow
            icon="time-outline"
            hue="amber"
            title={hoursText}
            detail={t('callingHours.managerOnly')}
          />
        </RowGroup>
        <Notice tone="info" message={t('callingHours.explanation')} />
      </ScreenScroll>
    </Screen>
  );
}
