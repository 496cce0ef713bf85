import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportIntro } from '@/components/csv/ImportIntro';
import { ImportResult } from '@/components/csv/ImportResult';
import { ImportReview } from '@/components/csv/ImportReview';
import { useAction } from '@/hooks/useAction';
import { translateError } from '@/i18n/messages';
import { type CsvFile, pickCsvFile } from '@/services/csvFiles';
import type { CommittedImport } from '@/services/csvImport';

type ImportState =
  | { step: 'pick'; errorMessage?: string }
  | { step: 'review'; file: CsvFile }
  | { step: 'result'; csvImport: CommittedImport };

export default function ImportContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<ImportState>({ step: 'pick' });
  const pickFile = useAction((session) => pickCsvFile(session.gateways.files), {
    onSuccess: (file) => file && setState({ step: 'review', file }),
    onError: (error) => setState({ step: 'pick', errorMessage: translateError(t, error) }),
  });

  switch (state.step) {
    case 'pick':
      return <ImportIntro errorMessage={state.errorMessage} pickFile={pickFile} />;
    case 'review':
      return (
        <ImportReview
          key={state.file.uri}
          file={state.file}
          onPickFile={() => pickFile.run()}
          onImport={(csvImport) => setState({ step: 'result', csvImport })}
        />
      );
    case 'result':
      return <ImportResult csvImport={state.csvImport} />;
  }
}
