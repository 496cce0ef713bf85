import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInList } from '@/components/checkIns/CheckInList';
import { Header, Screen } from '@/components/common';
import { type MapMode, MapModeButton } from '@/components/maps/RecordMap';
import { getMemberName } from '@/domain/names';
import { useMembers } from '@/hooks/useMembers';
import { useSession } from '@/hooks/useSession';

export default function CheckInsScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { repId = memberId } = useLocalSearchParams<{ repId?: string }>();
  const rep = useMembers().find((member) => member.id === repId);
  const [mode, setMode] = useState<MapMode>('map');
  const header = (
    <Header
      title={t('checkIns.title')}
      subtitle={rep && getMemberName(rep)}
      actions={<MapModeButton mode={mode} onChange={setMode} />}
    />
  );
  return (
    <Screen header={header}>
      <CheckInList repId={repId} mode={mode} />
    </Screen>
  );
}
