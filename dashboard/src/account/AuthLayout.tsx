import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import iconUrl from '../../../assets/icon.svg';

export function AuthLayout({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="auth-page">
      <title>{t('common.appName')}</title>
      <div className="brand">
        <img src={iconUrl} alt="" />
        {t('common.appName')}
      </div>
      <div className="card stack">{children}</div>
      <footer>{footer}</footer>
    </main>
  );
}
