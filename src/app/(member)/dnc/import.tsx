import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScroll,
} from '@/components/common';
import { DncImportReview } from '@/components/dnc/DncImportReview';
import { DncImportSummary } from '@/components/dnc/DncImportSummary';
import { MAX_DNC_IMPORT_COUNT } from '@/domain/dncImport';
import { useAction } from '@/hooks/useAction';
import { type CsvFile, pickCsvFile } from '@/services/csvFiles';
import type { DncImportResult } from '@/services/dncFiles';

const FORMATS = [
  { name: 'column', icon: 'grid-outline', hue: 'green' },
  { name: 'lines', icon: 'list-outline', hue: 'violet' },
  { name: 'registry', icon: 'business-outline', hue: 'cyan' },
] as const;

export default function DncImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [result, setResult] = useState<DncImportResult | null>(null);
  const pickFile = useAction(({ gateways }) => pickCsvFile(gateways.files), {
    onSuccess: (pickedFile) => pickedFile && setFile(pickedFile),
  });
  const header = <Header title={t('dnc.import')} />;

  if (result) {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={router.back} />}>
        <DncImportSummary result={result} />
      </Screen>
    );
  }
  if (file) {
    return (
      <DncImportReview key={file.uri} file={file} onPickFile={pickFile.run} onImport={setResult} />
    );
  }
  const footer = (
    <Button
      icon="folder-open-outline"
      label={t('csvImport.chooseFile')}
      isLoading={pickFile.isPending}
      onPress={pickFile.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll>
        <EmptyState
          icon="ban-outline"
          hue="red"
          title={t('dncImport.introTitle')}
          message={t('dncImport.introMessage', { limit: MAX_DNC_IMPORT_COUNT })}
        />
        <RowGroup>
          {FORMATS.map(({ name, ...iconProps }) => (
            <ListRow
              key={name}
              {...iconProps}
              title={t(`dncImport.${name}Title`)}
              detail={t(`dncImport.${name}Message`)}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
