import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getMemberName } from '@/domain/names';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useMembers } from '@/hooks/useMembers';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { HeaderPill, OptionSheet, Touchable } from '../common';

const MAX_WIDTH_RATIO = 0.38;

interface RepFilterProps {
  /** Null selects every member. */
  repId: string | null;
  onChange(repId: string | null): void;
}

export function RepFilter({ repId, onChange }: RepFilterProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  const allRepsOption = { value: null, label: t('reports.allReps') };
  const repOptions = useMembers()
    .filter((member) => member.joinedAt !== null)
    .map((member) => ({ value: member.id, label: getMemberName(member) }));
  const { label } = repOptions.find((option) => option.value === repId) ?? allRepsOption;
  return (
    <>
      <Touchable
        aria-label={`${t('reports.chooseRep')}: ${label}`}
        onPress={sheet.open}
        style={{ minHeight: MIN_TOUCH_SIZE, maxWidth, justifyContent: 'center' }}
      >
        <HeaderPill label={label} trailingIcon="chevron-down" />
      </Touchable>
      <OptionSheet<string | null>
        title={t('reports.chooseRep')}
        icon="people-outline"
        options={[allRepsOption, ...repOptions]}
        value={repId}
        onChange={onChange}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
