import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';

import type { Tile } from '../common';

const MODULES = {
  billing: { icon: 'card-outline', hue: 'green', href: '/billing' },
  bulkSend: { icon: 'paper-plane-outline', hue: 'violet', href: '/bulk-send' },
  checkIn: { icon: 'location-outline', hue: 'red', href: '/check-in' },
  dnc: { icon: 'ban-outline', hue: 'red', href: '/dnc' },
  finance: { icon: 'wallet-outline', hue: 'cyan', href: '/finance' },
  import: { icon: 'download-outline', hue: 'green', href: '/contacts/import' },
  invoices: { icon: 'receipt-outline', hue: 'green', href: '/invoices' },
  items: { icon: 'cube-outline', hue: 'amber', href: '/items' },
  lists: { icon: 'albums-outline', hue: 'blue', href: '/lists' },
  map: { icon: 'map-outline', hue: 'cyan', href: '/map' },
  newInvoice: { icon: 'receipt-outline', hue: 'green', href: '/invoices/new' },
  newLead: { icon: 'person-add-outline', hue: 'blue', href: '/contacts/new' },
  reports: { icon: 'pie-chart-outline', hue: 'violet', href: '/reports' },
  settings: { icon: 'settings-outline', hue: 'slate', href: '/settings' },
  team: { icon: 'people-circle-outline', hue: 'blue', href: '/team' },
  templates: { icon: 'chatbox-ellipses-outline', hue: 'pink', href: '/templates' },
} satisfies Record<string, Pick<Tile, 'icon' | 'hue'> & { href: string }>;

type ModuleName = keyof typeof MODULES;

function buildTiles(t: TFunction, names: ModuleName[]): Tile[] {
  return names.map((name) => {
    const { icon, hue, href } = MODULES[name];
    return { label: t(`modules.${name}`), icon, hue, onPress: () => router.push(href) };
  });
}

export function useShortcuts(): Tile[] {
  const { t } = useTranslation();
  return buildTiles(t, ['checkIn', 'newLead', 'bulkSend', 'newInvoice']);
}

/** The modules that have no tab of their own, limited to those the member may open. */
export function useModuleGroups(): { title: string; tiles: Tile[] }[] {
  const { t } = useTranslation();
  const managerModules: ModuleName[] = useAccount().isManager ? ['team', 'billing'] : [];
  return [
    {
      title: t('modules.outreachGroup'),
      tiles: buildTiles(t, ['lists', 'templates', 'bulkSend', 'import', 'map', 'dnc']),
    },
    { title: t('modules.moneyGroup'), tiles: buildTiles(t, ['invoices', 'items', 'finance']) },
    {
      title: t('modules.accountGroup'),
      tiles: buildTiles(t, ['reports', ...managerModules, 'settings']),
    },
  ];
}
