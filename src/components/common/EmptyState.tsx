import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import { translateError } from '@/i18n/messages';
import type { Hue } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message: string;
  /** The first action is the primary one. */
  actions?: ButtonProps[];
}

export function EmptyState({
  icon,
  hue = 'blue',
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap={16} style={{ paddingHorizontal: 24, paddingVertical: 32 }}>
      <IconTile icon={icon} hue={hue} size={72} />
      <Column gap={4}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {actions.length > 0 && (
        <Column gap={8} style={{ alignSelf: 'stretch' }}>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'outline'} {...action} />
          ))}
        </Column>
      )}
    </Column>
  );
}

export function NoResultsState({
  clearLabel,
  onClear,
}: {
  clearLabel?: string;
  onClear(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      hue="slate"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      actions={[{ label: clearLabel ?? t('common.showAll'), variant: 'outline', onPress: onClear }]}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      hue={isOffline ? 'amber' : 'red'}
      title={t('common.loadFailed')}
      message={translateError(t, error)}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
