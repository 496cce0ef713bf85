import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAddressText, isPinApproximate } from '@/domain/geo';
import { useDirections } from '@/hooks/useContactPin';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { formatDistance } from '@/i18n/locationText';
import type { NearbyContact } from '@/services/contactLocations';
import { STAGE_HUES } from '@/theme/hues';

import { Avatar, Card, Column, IconButton, Pill, Row, Text, Touchable } from '../common';
import { CallButton } from '../contacts/CallButton';

export function NearbyContactRow({ contact }: { contact: NearbyContact }): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  const name = useFormat().formatContactName(contact);
  const directions = useDirections();
  return (
    <Card padding={12} gap={8}>
      <Touchable onPress={() => router.push(`/contacts/${contact.id}`)}>
        <Row gap={12}>
          <Avatar recordId={contact.id} name={name} />
          <Column fill>
            <Text weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {getAddressText(contact) || t('maps.exact')}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row gap={8}>
        <Row fill wrap gap={6}>
          <Text weight="heavy" isNumeric style={{ minWidth: 50 }}>
            {formatDistance(t, contact.distanceM, country)}
          </Text>
          {isPinApproximate(contact) ? (
            <Pill hue="amber" label={t('maps.approximate')} />
          ) : (
            <Pill hue={STAGE_HUES[contact.stage]} label={t(`stages.${contact.stage}`)} />
          )}
        </Row>
        <CallButton contact={contact} />
        <IconButton
          icon="navigate"
          hue="blue"
          label={t('maps.directionsTo', { name })}
          onPress={() => directions.run(contact)}
        />
      </Row>
    </Card>
  );
}
