import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactDraft } from '@/domain/contactDrafts';
import { getFullName } from '@/domain/contacts';
import { buildContactDrafts } from '@/domain/csv/drafts';
import type { ColumnMapping } from '@/domain/csv/fields';
import { hasNameColumn } from '@/domain/csv/mapping';
import type { LocatedTable } from '@/domain/csv/table';
import { isCallable } from '@/domain/phoneNumbers';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';

import { Avatar, Column, Notice, Pill, Row, RowGroup, Section, Text } from '../common';
import { RejectedRowItem } from './RejectedRowItem';

const PREVIEW_ROW_COUNT = 5;

interface ImportPreviewProps {
  table: LocatedTable;
  mapping: ColumnMapping;
}

/** Shows the first rows as the contacts that they would become. */
export function ImportPreview({ table, mapping }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;

  function renderRow(rowNumber: number, rowIndex: number): ReactNode {
    const cells = table.rows[rowIndex] ?? [];
    const { drafts, invalidRows } = buildContactDrafts(
      { ...table, rows: [cells] },
      mapping,
      country,
    );
    if (drafts[0]) return <DraftItem key={rowNumber} draft={drafts[0]} />;
    return invalidRows.map(({ reason }) => (
      <RejectedRowItem
        key={rowNumber}
        row={{ rowNumber, cells, reason, name: '', status: 'invalid' }}
      />
    ));
  }

  if (!hasNameColumn(mapping))
    return <Notice tone="error" message={t('errors.csv_no_name_column')} />;
  return (
    <Section title={t('csvImport.preview')}>
      <RowGroup>{table.rowNumbers.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}</RowGroup>
    </Section>
  );
}

function DraftItem({ draft }: { draft: ContactDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const name = getFullName(draft);
  const details = [draft.company, draft.email, draft.address].filter(Boolean);
  return (
    <Row gap={12} style={{ paddingVertical: 10 }}>
      <Avatar recordId={name} name={name} size={40} />
      <Column fill>
        <Row gap={4} justify="space-between" wrap>
          <Text weight="semibold" numberOfLines={1}>
            {formatContactName(draft)}
          </Text>
          {draft.dnc && <Pill hue="red" label={t('contacts.doNotCall')} />}
          {!draft.dnc && draft.phones.length > 0 && !draft.phones.some(isCallable) && (
            <Pill hue="amber" label={t('contacts.notCallable')} />
          )}
        </Row>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {draft.phones.map(formatPhone).join(' · ') || t('contacts.noNumber')}
        </Text>
        {details.length > 0 && (
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
