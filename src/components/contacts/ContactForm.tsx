import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildContactDetails,
  buildContactFormValues,
  type ContactDetails,
  contactFormSchema,
} from '@/domain/contactForm';
import { STAGES } from '@/domain/contacts';
import { useAccount } from '@/hooks/useSession';

import { ChipsField, FormScreen, FormSection, TextField } from '../form';
import { PhoneFields } from './PhoneFields';

interface ContactFormProps {
  title: string;
  contact: Partial<ContactDetails>;
  isSaving: boolean;
  onSave(details: ContactDetails): void;
}

export function ContactForm({ title, contact, isSaving, onSave }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().organization;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: buildContactFormValues(contact, country),
  });
  return (
    <FormScreen
      title={title}
      saveLabel={t('contacts.save')}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      onSave={handleSubmit((values) => onSave(buildContactDetails(values, country)))}
    >
      <FormSection title={t('contacts.nameSection')}>
        <TextField
          control={control}
          name="firstName"
          label={t('contactFields.firstName')}
          autoComplete="given-name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="lastName"
          label={t('contactFields.lastName')}
          autoComplete="family-name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="company"
          label={t('contactFields.company')}
          autoComplete="organization"
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title={t('contacts.reachSection')}>
        <PhoneFields control={control} />
        <TextField
          control={control}
          name="email"
          label={t('contactFields.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="address"
          label={t('contactFields.address')}
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="city"
          label={t('contactFields.city')}
          textContentType="addressCity"
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title={t('contacts.salesSection')}>
        <ChipsField
          control={control}
          name="stage"
          label={t('contactFields.stage')}
          options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
        />
        <TextField
          control={control}
          name="tags"
          label={t('contactFields.tags')}
          hint={t('contacts.tagsHint')}
          autoCapitalize="none"
        />
        <TextField control={control} name="notes" label={t('contactFields.notes')} multiline />
      </FormSection>
    </FormScreen>
  );
}
