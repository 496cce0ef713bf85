import { useTranslation } from 'react-i18next';

import type { Contact } from '@/db/schema';
import { type ContactLocation, getDirectionsDestination } from '@/domain/geo';
import { fetchContactPin, pinContactToPosition, setContactPin } from '@/services/contactLocations';

import { showToast } from './toast';
import { type ActionHandle, useAction } from './useAction';
import { useGateways } from './useGateways';
import { useServerQuery } from './useServerQuery';

/** The contact's location, with a preview of the pin until the server has stored its own. */
export function useContactLocation(contact: Contact): ContactLocation {
  const { address, city, geocodePrecision } = contact;
  const isPending = geocodePrecision === null && Boolean(address || city);
  const { data: preview } = useServerQuery(
    ['geocode', address, city, isPending],
    async (session) => (isPending ? fetchContactPin(session, contact) : null),
  );
  return { ...contact, ...preview };
}

export function usePinToPosition(): ActionHandle<string> {
  const { t } = useTranslation();
  const { system } = useGateways();
  const restorePin = useAction(setContactPin);
  return useAction(pinContactToPosition, {
    onSuccess(previousPin, contactId) {
      system.playSuccessHaptic();
      showToast('success', t('maps.pinned'), {
        label: t('common.undo'),
        onPress: () => restorePin.run({ contactId, pin: previousPin }),
      });
    },
  });
}

export function useDirections(): ActionHandle<ContactLocation> {
  return useAction(({ gateways }, location: ContactLocation) =>
    gateways.map.openDirections(getDirectionsDestination(location)),
  );
}
