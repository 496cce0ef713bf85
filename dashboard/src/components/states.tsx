import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';

import { translateError } from '@/i18n/messages';
import type { Hue } from '@/theme/tokens';

import { IconTile } from './badges';
import { Button } from './Button';

interface EmptyStateProps {
  icon: IconType;
  hue?: Hue;
  title?: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  hue = 'blue',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="empty-state">
      <IconTile icon={icon} hue={hue} />
      {title && <h2>{title}</h2>}
      <p>{message}</p>
      {children}
    </div>
  );
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="skeleton" role="status" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount * 2 }, (_, index) => (
        <span key={index} />
      ))}
    </div>
  );
}

export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? (
    <p role="alert" className="notice error">
      {translateError(t, error)}
    </p>
  ) : null;
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's data, or else its error with Retry, or else a skeleton. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon={IoAlertCircleOutline}
      hue="red"
      title={t('common.loadFailed')}
      message={translateError(t, query.error)}
    >
      <Button variant="primary" onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
