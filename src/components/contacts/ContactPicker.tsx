import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContact, useContactSearch } from '@/hooks/useContacts';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';

import {
  Avatar,
  Button,
  NoResultsState,
  Notice,
  OptionList,
  QueryView,
  SearchField,
  Sheet,
} from '../common';
import { type ControlProps, Field, type FieldProps, useField } from '../form';
import { PickerButton } from '../form/PickerButton';

interface ContactPickerProps extends FieldProps {
  /** Offers to clear the selection. */
  isOptional?: boolean;
}

interface ValueProps {
  value: string | null;
  onChange(contactId: string | null): void;
}

export function ContactInput({
  value,
  onChange,
  isOptional,
  ...fieldProps
}: ContactPickerProps & ValueProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const { data: contact } = useContact(value);
  const sheet = useDisclosure();

  function selectContact(contactId: string | null): void {
    sheet.close();
    onChange(contactId);
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        text={contact ? formatContactName(contact) : t('contacts.choose')}
        isPlaceholder={!contact}
        isInvalid={Boolean(fieldProps.error)}
        onPress={sheet.open}
      />
      <Sheet
        title={t('contacts.choose')}
        icon="person-outline"
        isTall
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        {isOptional && contact && (
          <Button
            variant="outline"
            label={t('contacts.clearChoice')}
            onPress={() => selectContact(null)}
          />
        )}
        <ContactOptions value={value} onChange={selectContact} />
      </Sheet>
    </Field>
  );
}

export function ContactField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: ControlProps<Values> & ContactPickerProps): ReactNode {
  const { value, error, onChange } = useField({ control, name });
  return <ContactInput {...inputProps} value={value} error={error} onChange={onChange} />;
}

function ContactOptions({ value, onChange }: ValueProps): ReactNode {
  const { t } = useTranslation();
  const { formatContactName } = useFormat();
  const [query, setQuery] = useState('');
  const emptyState = query ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <Notice tone="info" message={t('contacts.noContacts')} />
  );
  return (
    <>
      <SearchField
        placeholder={t('contacts.searchPlaceholder')}
        value={query}
        onChange={setQuery}
        isOnHeader={false}
      />
      <QueryView query={useContactSearch({ query }).query}>
        {(contacts) =>
          contacts.length === 0 ? (
            emptyState
          ) : (
            <OptionList
              options={contacts.map((contact) => ({
                value: contact.id,
                label: formatContactName(contact),
                leading: (
                  <Avatar recordId={contact.id} name={formatContactName(contact)} size={40} />
                ),
                detail: [t(`stages.${contact.stage}`), contact.company, contact.city]
                  .filter(Boolean)
                  .join(' · '),
              }))}
              value={value}
              onChange={onChange}
            />
          )
        }
      </QueryView>
    </>
  );
}
