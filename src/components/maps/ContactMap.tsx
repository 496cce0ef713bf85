import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/db/schema';
import {
  type ContactLocation,
  formatCoordinates,
  getAddressText,
  getCoordinates,
  getPinRegion,
  isPinApproximate,
} from '@/domain/geo';
import { useContactLocation, useDirections, usePinToPosition } from '@/hooks/useContactPin';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';

import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  HeaderButton,
  IconTile,
  Notice,
  Pill,
  Row,
  Screen,
  ScreenScroll,
  Text,
} from '../common';
import { PinMap } from './PinMap';

export function ContactMap({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const name = useFormat().formatContactName(contact);
  const location = useContactLocation(contact);
  const coordinates = getCoordinates(location);
  const card = <AddressCard contactId={contact.id} location={location} />;
  const editButton = (
    <HeaderButton
      icon="create-outline"
      label={t('maps.editAddress')}
      isDisabled={isReadOnly}
      onPress={() => router.push(`/contacts/${contact.id}/edit`)}
    />
  );
  return (
    <Screen header={<Header title={name} actions={editButton} />}>
      {coordinates ? (
        <PinMap
          region={getPinRegion(coordinates, location.geocodePrecision)}
          pins={[{ ...coordinates, id: contact.id, label: name, hue: 'red', isSelected: true }]}
          bottomOverlay={card}
          fallback={
            <ScreenScroll>
              <Notice tone="info" message={t('maps.loadFailed')} />
              {card}
            </ScreenScroll>
          }
        />
      ) : (
        <ScreenScroll>
          <MissingPinState location={location} />
          {card}
        </ScreenScroll>
      )}
    </Screen>
  );
}

function MissingPinState({ location }: { location: ContactLocation }): ReactNode {
  const { t } = useTranslation();
  if (location.geocodePrecision === 'not_found') {
    return (
      <EmptyState
        icon="help-circle-outline"
        hue="amber"
        title={t('errors.address_not_found')}
        message={t('maps.addressNotFoundMessage')}
      />
    );
  }
  const state = getAddressText(location) ? 'pending' : 'noAddress';
  return (
    <EmptyState
      icon="map-outline"
      title={t(`maps.${state}Title`)}
      message={t(`maps.${state}Message`)}
    />
  );
}

interface AddressCardProps {
  contactId: string;
  location: ContactLocation;
}

function AddressCard({ contactId, location }: AddressCardProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const directions = useDirections();
  const pinToPosition = usePinToPosition();
  const coordinates = getCoordinates(location);
  const addressText = getAddressText(location) || (coordinates && formatCoordinates(coordinates));
  return (
    <Card padding={12} gap={8}>
      {addressText ? (
        <>
          <Row gap={12} style={{ marginBottom: 4 }}>
            <IconTile icon="location-outline" hue="red" size={44} />
            <Column fill gap={4} align="flex-start">
              <Text weight="semibold" numberOfLines={4} selectable>
                {addressText}
              </Text>
              {isPinApproximate(location) && <Pill hue="amber" label={t('maps.approximate')} />}
              {location.geocodePrecision === 'exact' && (
                <Pill hue="green" label={t('maps.exact')} />
              )}
            </Column>
          </Row>
          <Button
            icon="navigate"
            label={t('maps.directions')}
            onPress={() => directions.run(location)}
          />
        </>
      ) : (
        <Button
          icon="add"
          label={t('maps.addAddress')}
          isDisabled={isReadOnly}
          onPress={() => router.push(`/contacts/${contactId}/edit`)}
        />
      )}
      <Button
        variant="outline"
        icon="locate-outline"
        label={t('maps.pinHere')}
        isLoading={pinToPosition.isPending}
        isDisabled={isReadOnly}
        onPress={() => pinToPosition.run(contactId)}
      />
    </Card>
  );
}
