import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { useBlocker } from 'react-router';
import { toast } from 'sonner';

import { pickChangedFields } from '@/domain/collections';
import { buildEditActivities } from '@/domain/contactActivities';
import {
  buildContactDetails,
  buildContactFormValues,
  type ContactDetails,
  contactFormSchema,
  MAX_PHONE_COUNT,
} from '@/domain/contactForm';
import { STAGES } from '@/domain/contacts';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/validation';

import type { ContactRow } from './useContactQuery';
import { buildActivityOp, buildOp, pushOps } from '../api/ops';
import { Button } from '../components/Button';
import { FormDialog } from '../components/Dialog';
import { Field, TextField } from '../components/fields';
import { ErrorNotice } from '../components/states';
import { useCountry } from '../hooks/useSession';

type TextFieldName = 'firstName' | 'lastName' | 'company' | 'email' | 'address' | 'city' | 'tags';

function saveContact(contact: ContactRow, details: ContactDetails): Promise<void> {
  const changedFields = pickChangedFields(contact, details);
  return pushOps([
    buildOp('contact', contact.id, changedFields),
    ...buildEditActivities(contact, changedFields).map(buildActivityOp),
  ]);
}

export function ContactForm({ contact }: { contact: ContactRow }): ReactNode {
  const { t } = useTranslation();
  const country = useCountry();
  // Comparing with the version in the form preserves edits that reps make meanwhile.
  const [savedContact, setSavedContact] = useState(contact);
  const {
    control,
    register,
    handleSubmit,
    reset,
    formState: { errors, isDirty },
  } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: buildContactFormValues(contact, country),
  });
  const phones = useFieldArray({ control, name: 'phones' });
  const save = useMutation({
    mutationFn: (details: ContactDetails) => saveContact(savedContact, details),
    onSuccess(_, details) {
      setSavedContact({ ...savedContact, ...details });
      reset(buildContactFormValues(details, country));
      toast.success(t('contacts.saved'));
    },
  });

  function renderField(name: TextFieldName): ReactNode {
    return (
      <TextField
        label={t(`contactFields.${name}`)}
        autoComplete="off"
        errorKey={errors[name]?.message}
        {...register(name)}
      />
    );
  }

  return (
    <>
      <form
        className="stack"
        noValidate
        onSubmit={handleSubmit((values) => save.mutate(buildContactDetails(values, country)))}
      >
        <div className="field-grid">
          {renderField('firstName')}
          {renderField('lastName')}
          {renderField('company')}
          <Field label={t('contactFields.stage')}>
            <select {...register('stage')}>
              {STAGES.map((stage) => (
                <option key={stage} value={stage}>
                  {t(`stages.${stage}`)}
                </option>
              ))}
            </select>
          </Field>
          {phones.fields.map((field, index) => (
            <TextField
              key={field.id}
              type="tel"
              label={t('contacts.numberedPhone', { position: index + 1 })}
              errorKey={errors.phones?.[index]?.number?.message}
              {...register(`phones.${index}.number`)}
            />
          ))}
          {phones.fields.length < MAX_PHONE_COUNT && (
            <Button variant="link" icon={IoAdd} onClick={() => phones.append({ number: '' })}>
              {t('contacts.addPhone')}
            </Button>
          )}
        </div>
        {renderField('email')}
        {renderField('address')}
        <div className="field-grid">
          {renderField('city')}
          {renderField('tags')}
        </div>
        <Field label={t('contactFields.notes')}>
          <textarea rows={3} maxLength={MAX_LONG_TEXT_LENGTH} {...register('notes')} />
        </Field>
        <div className="panel-footer stack">
          <ErrorNotice error={save.error} />
          <Button type="submit" variant="primary" disabled={!isDirty || save.isPending}>
            {t('contacts.save')}
          </Button>
        </div>
      </form>
      <DiscardGuard isEnabled={isDirty} />
    </>
  );
}

function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(isEnabled);
  if (blocker.state !== 'blocked') return null;
  return (
    <FormDialog
      title={t('common.discardTitle')}
      description={t('common.discardMessage')}
      submitLabel={t('common.discard')}
      isDestructive
      onSubmit={blocker.proceed}
      onClose={blocker.reset}
    />
  );
}
