import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STAGES } from '@/domain/contacts';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAccount } from '@/hooks/useSession';
import { importEntries } from '@/services/addressBook';

import { Button, OptionSheet } from '../common';

const COUNT_NAMES = ['createdCount', 'linkedCount', 'skippedCount'] as const;

interface ImportEntriesButtonProps {
  entryIds: ReadonlySet<string>;
  onImported(): void;
}

export function ImportEntriesButton({ entryIds, onImported }: ImportEntriesButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const stageSheet = useDisclosure();
  const count = entryIds.size;
  const importSelection = useAction(importEntries, {
    onSuccess(result) {
      const summaries = COUNT_NAMES.filter((name) => result[name] > 0).map((name) =>
        t(`addressBook.${name}`, { count: result[name] }),
      );
      showToast('success', summaries.join(' · ') || t('addressBook.upToDate'));
      onImported();
    },
  });
  return (
    <>
      <Button
        label={count > 0 ? t('addressBook.import', { count }) : t('addressBook.selectToImport')}
        isDisabled={count === 0 || isReadOnly}
        isLoading={importSelection.isPending}
        onPress={stageSheet.open}
      />
      <OptionSheet
        title={t('addressBook.chooseStage')}
        subtitle={t('addressBook.chooseStageHint')}
        icon="people-outline"
        options={STAGES.map((value) => ({
          value,
          label: t(`stages.${value}`),
          detail: t(`stageDescriptions.${value}`),
        }))}
        value={null}
        onChange={(stage) => importSelection.run({ entryIds, stage })}
        isOpen={stageSheet.isOpen}
        onClose={stageSheet.close}
      />
    </>
  );
}
