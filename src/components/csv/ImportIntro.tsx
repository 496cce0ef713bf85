import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '@/domain/csv/file';
import type { ActionHandle } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useSession';

import {
  Button,
  EmptyState,
  Header,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenScroll,
} from '../common';

const TIPS = [
  { name: 'sources', icon: 'grid-outline', hue: 'green' },
  { name: 'duplicates', icon: 'copy-outline', hue: 'violet' },
  { name: 'optOuts', icon: 'ban-outline', hue: 'red' },
] as const;

interface ImportIntroProps {
  errorMessage?: string;
  pickFile: ActionHandle<void>;
}

export function ImportIntro({ errorMessage, pickFile }: ImportIntroProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const footer = (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        icon="folder-open-outline"
        label={t('csvImport.chooseFile')}
        isLoading={pickFile.isPending}
        isDisabled={isReadOnly}
        onPress={() => pickFile.run()}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('modules.import')} />} footer={footer}>
      <ScreenScroll>
        <EmptyState
          icon="document-text-outline"
          title={t('csvImport.introTitle')}
          message={t('csvImport.introMessage', {
            rowLimit: MAX_CSV_ROW_COUNT,
            sizeLimit: MAX_CSV_MEGABYTES,
          })}
        />
        <RowGroup>
          {TIPS.map(({ name, icon, hue }) => (
            <ListRow
              key={name}
              icon={icon}
              hue={hue}
              title={t(`csvImport.${name}Title`)}
              detail={t(`csvImport.${name}Message`)}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
