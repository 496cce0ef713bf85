import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useSession';

import type { Tile } from '../common';

interface Module extends Pick<Tile, 'icon' | 'hue'> {
  labelKey: ParseKeys;
  href: string;
  isManagerOnly?: boolean;
}

const MODULE_GROUPS: { titleKey: ParseKeys; modules: Module[] }[] = [
  {
    titleKey: 'modules.accountGroup',
    modules: [
      { labelKey: 'modules.sync', icon: 'sync-outline', hue: 'cyan', href: '/settings/sync' },
      { labelKey: 'modules.settings', icon: 'settings-outline', hue: 'slate', href: '/settings' },
    ],
  },
];

/** The modules that have no tab of their own, limited to those the member may open. */
export function useModuleGroups(): { title: string; tiles: Tile[] }[] {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  return MODULE_GROUPS.map(({ titleKey, modules }) => ({
    title: t(titleKey),
    tiles: modules
      .filter(({ isManagerOnly }) => isManager || !isManagerOnly)
      .map(({ labelKey, icon, hue, href }) => ({
        label: t(labelKey),
        icon,
        hue,
        onPress: () => router.push(href),
      })),
  }));
}
