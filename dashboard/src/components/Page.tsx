import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PageProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Rendered inside the navy header, below the title. */
  headerContent?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, headerContent, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <title>{`${title} · ${t('common.appName')}`}</title>
      <header className="page-header stack">
        <div className="row wrap">
          <div className="page-title">
            <h1>{title}</h1>
            <p>{subtitle}</p>
          </div>
          {actions}
        </div>
        {headerContent}
      </header>
      <div className="page-body stack">{children}</div>
    </>
  );
}

export function Card({
  title,
  actions,
  children,
}: {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <section className="card stack" aria-label={title}>
      {title && (
        <div className="row">
          <h2 className="fill">{title}</h2>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}

/** An undefined value is still loading. */
export function StatList({
  stats,
}: {
  stats: { label: string; value: string | undefined }[];
}): ReactNode {
  return (
    <dl className="stats">
      {stats.map(({ label, value }) => (
        <div key={label} role="group" aria-label={label}>
          <dt>{label}</dt>
          <dd>{value ?? '—'}</dd>
        </div>
      ))}
    </dl>
  );
}
