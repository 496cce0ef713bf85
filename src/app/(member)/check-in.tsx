import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionCard } from '@/components/checkIns/PositionCard';
import { RecentCheckIns } from '@/components/checkIns/RecentCheckIns';
import { Button, Card, Header, Screen, ScreenScroll, Text, TextInput } from '@/components/common';
import { ContactInput } from '@/components/contacts/ContactPicker';
import { DiscardGuard, Field } from '@/components/form';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { usePosition } from '@/hooks/usePosition';
import { useAccount } from '@/hooks/useSession';
import { createCheckIn } from '@/services/checkIns';

export default function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, isReadOnly } = useAccount();
  const params = useLocalSearchParams<{ contactId?: string }>();
  const [contactId, setContactId] = useState(params.contactId ?? null);
  const [noteDraft, setNoteDraft] = useState('');
  const note = noteDraft.trim();
  const positionQuery = usePosition();
  const { position, isFetching } = positionQuery;
  const checkIn = useAction(createCheckIn, {
    successMessage: t('checkIns.saved'),
    onSuccess: () => router.back(),
  });
  const submitButton = (
    <Button
      icon="location"
      label={t('checkIns.submit')}
      isLoading={checkIn.isPending || isFetching}
      isDisabled={isReadOnly || isFetching || !position}
      onPress={() => position && checkIn.run({ position, contactId, note })}
    />
  );
  return (
    <Screen header={<Header title={t('modules.checkIn')} />} footer={submitButton}>
      <ScreenScroll>
        <PositionCard {...positionQuery} />
        <Card gap={16}>
          <ContactInput
            label={t('checkIns.contact')}
            isOptional
            value={contactId}
            onChange={setContactId}
          />
          <Field label={t('checkIns.note')}>
            <TextInput
              aria-label={t('checkIns.note')}
              placeholder={t('checkIns.notePlaceholder')}
              value={noteDraft}
              onChangeText={setNoteDraft}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              multiline
            />
          </Field>
          <Text variant="secondary" color="textMuted">
            {t('checkIns.privacy')}
          </Text>
        </Card>
        <RecentCheckIns repId={member.id} />
      </ScreenScroll>
      <DiscardGuard isEnabled={note !== '' && !checkIn.isPending} />
    </Screen>
  );
}
