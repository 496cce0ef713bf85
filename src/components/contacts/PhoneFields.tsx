import type { ReactNode } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ContactFormValues, MAX_PHONE_COUNT } from '@/domain/contactForm';
import { normalizePhoneNumber } from '@/domain/phoneNumbers';
import { useAccount } from '@/hooks/useSession';

import { Button, Column, IconButton, Row } from '../common';
import { TextField } from '../form';

export function PhoneFields({ control }: { control: Control<ContactFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  const { fields, append, remove } = useFieldArray({ control, name: 'phones' });
  const { dirtyFields, touchedFields } = useFormState({ control, name: 'phones' });
  const phones = useWatch({ control, name: 'phones' });

  function getHint(index: number): string | undefined {
    const number = phones[index]?.number.trim();
    const isBeingTyped =
      dirtyFields.phones?.[index]?.number && !touchedFields.phones?.[index]?.number;
    if (!number || isBeingTyped || normalizePhoneNumber(number, country)) return undefined;
    return t('contacts.notCallableHint');
  }

  return (
    <Column gap={4}>
      <Column gap={16}>
        {fields.map((field, index) => (
          <TextField
            key={field.id}
            control={control}
            name={`phones.${index}.number`}
            label={
              index === 0
                ? t('contactFields.phone')
                : t('contacts.numberedPhone', { position: index + 1 })
            }
            hint={getHint(index)}
            inputMode="tel"
            autoComplete="tel"
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  color="danger"
                  label={t('contacts.removePhone')}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        ))}
      </Column>
      {fields.length < MAX_PHONE_COUNT && (
        <Row style={{ marginStart: -8, marginBottom: -8 }}>
          <Button
            variant="link"
            icon="add"
            label={t('contacts.addPhone')}
            onPress={() => append({ number: '' })}
          />
        </Row>
      )}
    </Column>
  );
}
