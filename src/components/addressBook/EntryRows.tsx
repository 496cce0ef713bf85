import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullName } from '@/domain/contacts';
import { buildStoredPhones } from '@/domain/phoneNumbers';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { formatEmail } from '@/i18n/emailText';
import { type EntryWithLink, unlinkEntry } from '@/services/addressBook';

import { Avatar, CheckMark, IconButton, ListRow, RowGroup, Touchable } from '../common';

interface SelectableEntryRowProps {
  entry: EntryWithLink;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function SelectableEntryRow(props: SelectableEntryRowProps): ReactNode {
  const { entry, isSelected, onChange } = props;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onChange(!isSelected)}>
      <EntryCard entry={entry} trailing={<CheckMark isChecked={isSelected} />} />
    </Touchable>
  );
}

export function LinkedEntryRow({ entry }: { entry: EntryWithLink }): ReactNode {
  const { t } = useTranslation();
  const name = useFormat().formatContactName(entry);
  const unlink = useAction(unlinkEntry, { successMessage: t('addressBook.unlinked') });
  return (
    <EntryCard
      entry={entry}
      trailing={
        <IconButton
          icon="unlink-outline"
          color="textMuted"
          label={t('addressBook.unlink', { name })}
          onPress={() => unlink.run(entry.id)}
        />
      }
      onPress={() => router.push(`/contacts/${entry.contactId}`)}
    />
  );
}

interface EntryCardProps {
  entry: EntryWithLink;
  trailing: ReactNode;
  onPress?(): void;
}

function EntryCard({ entry, ...rowProps }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatPhone } = useFormat();
  const name = formatContactName(entry);
  const [phone = ''] = buildStoredPhones(entry.phones, useAccount().organization.country);
  const phoneOrEmail = getFullName(entry) && (formatPhone(phone) || formatEmail(entry.email ?? ''));
  const detail = entry.isContactMissing
    ? t('addressBook.contactMissing')
    : [phoneOrEmail, entry.company].filter(Boolean).join(' · ');
  return (
    <RowGroup>
      <ListRow
        title={name}
        detail={detail}
        leading={<Avatar recordId={entry.contactId ?? entry.id} name={name} />}
        {...rowProps}
      />
    </RowGroup>
  );
}
