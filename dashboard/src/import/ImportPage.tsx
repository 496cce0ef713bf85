import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CsvFile, FileDropzone } from './FileDropzone';
import type { ImportOutcome } from './importContacts';
import { ImportForm } from './ImportForm';
import { ImportResult } from './ImportResult';
import { Button } from '../components/Button';
import { Page } from '../components/Page';

export default function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const [{ file, outcome }, setState] = useState<{ file?: CsvFile; outcome?: ImportOutcome }>({});

  function renderStep(): ReactNode {
    if (outcome) return <ImportResult outcome={outcome} />;
    if (file)
      return (
        <ImportForm file={file} onImported={(result) => setState({ file, outcome: result })} />
      );
    return <FileDropzone onFileRead={(readFile) => setState({ file: readFile })} />;
  }

  return (
    <Page
      title={t('modules.import')}
      subtitle={file?.name ?? t('csvImport.sourcesMessage')}
      actions={
        file && <Button onClick={() => setState({})}>{t('csvImport.chooseAnotherFile')}</Button>
      }
    >
      {renderStep()}
    </Page>
  );
}
