import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../common';

const PROFILE_EFFECT = { key: 'profile', icon: 'person-outline', hue: 'red' } as const;

const MEMBER_EFFECTS = [
  PROFILE_EFFECT,
  { key: 'contacts', icon: 'swap-horizontal-outline', hue: 'violet' },
  { key: 'history', icon: 'time-outline', hue: 'slate' },
] as const;

const ORGANIZATION_EFFECTS = [
  PROFILE_EFFECT,
  { key: 'records', icon: 'trash-outline', hue: 'red' },
  { key: 'team', icon: 'people-outline', hue: 'red' },
] as const;

export function AccountDeletionEffects({ isLastManager }: { isLastManager: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('accountDeletion.effects')}>
      <RowGroup>
        {(isLastManager ? ORGANIZATION_EFFECTS : MEMBER_EFFECTS).map(({ key, icon, hue }) => (
          <ListRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`accountDeletion.${key}Title`)}
            detail={t(`accountDeletion.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
