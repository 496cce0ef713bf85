import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/db/schema';
import { useCallingHoursText } from '@/hooks/useCallingHoursText';
import type { HoursChoice } from '@/hooks/useCampaignCall';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { listDeferrableIds } from '@/services/campaignQueue';

import { Button, QueryView, Sheet, SkeletonRows, Text } from '../common';

interface CallingHoursSheetProps {
  campaign: Campaign;
  isOpen: boolean;
  onChoose(choice: HoursChoice): void;
  onClose(): void;
}

export function CallingHoursSheet(props: CallingHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const hoursText = useCallingHoursText();
  return (
    <Sheet
      title={t('callingHours.outsideTitle')}
      subtitle={hoursText}
      icon="moon-outline"
      hue="amber"
      isOpen={props.isOpen}
      onClose={props.onClose}
    >
      <HoursChoices {...props} />
    </Sheet>
  );
}

function HoursChoices({ campaign, onChoose, onClose }: CallingHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const { organization } = useAccount();
  const query = useLocalQuery(['deferrableContacts', campaign.id], (db) =>
    listDeferrableIds(db, campaign, organization),
  );
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {({ length: count }) => (
        <>
          <Text color="textSecondary">
            {count > 0 ? t('callingHours.someOutside', { count }) : t('callingHours.allOutside')}
          </Text>
          {count > 0 ? (
            <Button label={t('callingHours.defer')} onPress={() => onChoose('defer')} />
          ) : (
            <Button label={t('callingHours.wait')} onPress={onClose} />
          )}
          <Button
            variant="outline"
            label={t('callingHours.callAnyway')}
            onPress={() => onChoose('callAnyway')}
          />
          <Text variant="secondary" color="textMuted" align="center">
            {t('callingHours.overrideHint')}
          </Text>
        </>
      )}
    </QueryView>
  );
}
