import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingOverview } from '@/domain/billing';
import { useAction } from '@/hooks/useAction';
import { useGateways } from '@/hooks/useGateways';
import { restorePurchases } from '@/services/billing';

import { Button, Row, Text } from '../common';

const LEGAL_URL_KEYS = ['termsUrl', 'privacyUrl'] as const;

export function StoreLinks({
  subscription,
}: Partial<Pick<BillingOverview, 'subscription'>>): ReactNode {
  const { t } = useTranslation();
  const { billing, system } = useGateways();
  const store = t(`stores.${billing.store}`);
  const legalUrls = Constants.expoConfig?.extra ?? {};
  const restore = useAction(restorePurchases, { successMessage: t('billing.restored') });
  const openUrl = useAction((_, url: string) => system.openUrl(url));
  const openSettings = useAction((_, productId: string) =>
    billing.openSubscriptionSettings(productId),
  );
  return (
    <>
      {subscription?.store === billing.store && (
        <Button
          variant="outline"
          icon="open-outline"
          label={t('billing.manage', { store })}
          onPress={() => openSettings.run(subscription.productId)}
        />
      )}
      <Button
        variant="link"
        label={t('billing.restore')}
        isLoading={restore.isPending}
        onPress={restore.run}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('billing.renewalTerms', { store })}
      </Text>
      <Row wrap justify="center">
        {LEGAL_URL_KEYS.filter((key) => legalUrls[key]).map((key) => (
          <Button
            key={key}
            variant="link"
            label={t(`billing.${key}`)}
            onPress={() => openUrl.run(legalUrls[key])}
          />
        ))}
      </Row>
    </>
  );
}
