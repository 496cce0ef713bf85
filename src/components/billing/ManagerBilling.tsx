import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findDefaultPlan } from '@/domain/billing';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useAccount } from '@/hooks/useSession';
import { usePullToRefresh } from '@/hooks/useSync';
import { fetchBillingDetails, purchasePlan } from '@/services/billing';

import { Button, Header, QueryView, Screen, ScreenScroll, Section, SkeletonRows } from '../common';
import { BillingStatusCard } from './BillingStatusCard';
import { PlanList } from './PlanList';
import { StoreLinks } from './StoreLinks';

export function ManagerBilling(): ReactNode {
  const { t } = useTranslation();
  const { organization } = useAccount();
  const refresh = usePullToRefresh();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);
  const query = useServerQuery(['billing', organization.updatedAt], fetchBillingDetails);
  const purchase = useAction(purchasePlan, {
    onSuccess(outcome) {
      if (outcome === 'canceled') return;
      setSelectedProductId(null);
      showToast(outcome === 'activated' ? 'success' : 'info', t(`billing.${outcome}`));
    },
  });
  const plans = query.data?.plans ?? [];
  const subscription = query.data?.overview.subscription;
  const selectedPlan =
    plans.find((plan) => plan.productId === selectedProductId) ?? findDefaultPlan(plans);

  const footer = selectedPlan?.availability === 'available' && (
    <Button
      label={t(
        organization.billingStatus === 'active' ? 'billing.changePlan' : 'billing.subscribe',
        { price: selectedPlan.displayPrice },
      )}
      isLoading={purchase.isPending}
      onPress={() => purchase.run(selectedPlan)}
    />
  );
  return (
    <Screen
      header={<Header title={t('modules.billing')} subtitle={organization.name} />}
      footer={footer}
      hasStatusBanner={false}
    >
      <ScreenScroll refresh={refresh}>
        <BillingStatusCard subscription={subscription} />
        <Section title={t('billing.plans')}>
          <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
            {() => (
              <PlanList plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedProductId} />
            )}
          </QueryView>
        </Section>
        <StoreLinks subscription={subscription} />
      </ScreenScroll>
    </Screen>
  );
}
