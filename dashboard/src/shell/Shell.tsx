import { type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoHomeOutline,
  IoLocationOutline,
  IoPeopleCircleOutline,
  IoPeopleOutline,
  IoPieChartOutline,
  IoSettingsOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { NavLink, Outlet } from 'react-router';

import iconUrl from '../../../assets/icon.svg';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { Identity } from '../components/badges';
import { useSession } from '../hooks/useSession';

const NAVIGATION_LINKS = [
  { to: '/', labelKey: 'dashboard.overview', icon: IoHomeOutline },
  { to: '/contacts', labelKey: 'tabs.contacts', icon: IoPeopleOutline },
  { to: '/team', labelKey: 'modules.team', icon: IoPeopleCircleOutline },
  { to: '/check-ins', labelKey: 'checkIns.title', icon: IoLocationOutline },
  { to: '/reports', labelKey: 'modules.reports', icon: IoPieChartOutline },
  { to: '/finance', labelKey: 'modules.finance', icon: IoWalletOutline },
  { to: '/settings', labelKey: 'modules.settings', icon: IoSettingsOutline },
] as const;

export function Shell(): ReactNode {
  const { t } = useTranslation();
  const { member, organization, isReadOnly } = useSession();
  const isConnected = useLiveUpdates();
  return (
    <div className="shell">
      <aside className="sidebar">
        <div className="brand">
          <img src={iconUrl} alt="" />
          <span>{t('common.appName')}</span>
        </div>
        <nav>
          {NAVIGATION_LINKS.map(({ to, labelKey, icon: Icon }) => (
            <NavLink key={to} to={to}>
              <Icon aria-hidden />
              {t(labelKey)}
            </NavLink>
          ))}
        </nav>
        <Identity recordId={member.id} name={member.name} detail={organization.name} />
      </aside>
      <main>
        {!isConnected && (
          <p role="status" className="banner">
            {t('dashboard.reconnecting')}
          </p>
        )}
        {isReadOnly && (
          <p role="status" className="banner">
            {t('errors.read_only')}
          </p>
        )}
        <Suspense>
          <Outlet />
        </Suspense>
      </main>
    </div>
  );
}
