import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { type CommittedImport, getImportReport } from '@/services/csvImport';
import { setContactFilter } from '@/stores/contactFilter';
import { GUTTER } from '@/theme/tokens';

import { Button, Card, Column, Header, QueryView, Screen, SkeletonRows } from '../common';
import { ImportSummary } from './ImportSummary';
import { RejectedRowItem } from './RejectedRowItem';

export function ImportResult({ csvImport }: { csvImport: CommittedImport }): ReactNode {
  const { t } = useTranslation();
  const reportQuery = useLocalQuery(['importReport', csvImport.activityId], (db) =>
    getImportReport(db, csvImport),
  );

  function showContacts(): void {
    const { drafts, stage, listId } = csvImport;
    setContactFilter({ stage: drafts[0]?.stage ?? stage, listId, query: '' });
    router.dismissTo('/contacts');
  }

  const skeleton = (
    <Column style={{ padding: GUTTER }}>
      <SkeletonRows rowCount={2} />
    </Column>
  );
  return (
    <Screen
      header={<Header title={t('modules.import')} />}
      footer={<Button label={t('csvImport.viewContacts')} onPress={showContacts} />}
    >
      <QueryView query={reportQuery} skeleton={skeleton}>
        {(report) => (
          <FlashList
            data={report.rejectedRows}
            keyExtractor={(row) => String(row.rowNumber)}
            renderItem={({ item }) => (
              <Card padding={0} style={{ paddingHorizontal: 12, marginTop: 8 }}>
                <RejectedRowItem row={item} />
              </Card>
            )}
            ListHeaderComponent={<ImportSummary csvImport={csvImport} report={report} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: GUTTER }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
