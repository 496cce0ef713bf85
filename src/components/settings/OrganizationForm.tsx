import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { pickChangedFields } from '@/domain/collections';
import { INDUSTRIES } from '@/domain/organization';
import { requiredTextSchema, shortTextSchema } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useAccount } from '@/hooks/useSession';
import { getLanguage } from '@/i18n';
import { fetchTimeZones, updateOrganization } from '@/services/organization';

import type { Option } from '../common';
import { FormScreen, FormSection, SelectField, TextField } from '../form';
import { CompanyNameField, IndustryField } from './organizationFields';

const formSchema = z.object({
  name: requiredTextSchema,
  postalAddress: shortTextSchema,
  timeZone: z.string(),
  industry: z.enum(INDUSTRIES),
});

export function OrganizationForm(): ReactNode {
  const { t } = useTranslation();
  const { name, postalAddress, timeZone, industry } = useAccount().organization;
  const [defaultValues] = useState({ name, postalAddress, timeZone, industry });
  const timeZoneOptions = useTimeZoneOptions(timeZone);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const saveOrganization = useAction(updateOrganization, {
    successMessage: t('organization.saved'),
    onSuccess: router.back,
  });
  return (
    <FormScreen
      title={t('settings.companyDetails')}
      isDirty={formState.isDirty}
      isSaving={saveOrganization.isPending}
      onSave={handleSubmit((values) =>
        saveOrganization.run(pickChangedFields(defaultValues, values)),
      )}
    >
      <FormSection title={t('organization.identitySection')}>
        <CompanyNameField control={control} name="name" />
        <TextField
          control={control}
          name="postalAddress"
          label={t('organization.postalAddress')}
          hint={t('organization.postalAddressHint')}
          autoComplete="street-address"
          autoCapitalize="words"
          multiline
        />
      </FormSection>
      <FormSection title={t('organization.workSection')}>
        <SelectField
          control={control}
          name="timeZone"
          label={t('organization.timeZone')}
          hint={t('organization.timeZoneHint')}
          icon="time-outline"
          options={timeZoneOptions}
        />
        <IndustryField control={control} name="industry" />
      </FormSection>
    </FormScreen>
  );
}

/** Offline, the options are `currentTimeZone` and the device's time zone. */
function useTimeZoneOptions(currentTimeZone: string): Option<string>[] {
  const language = getLanguage(useTranslation().i18n.language);
  const query = useServerQuery(['timeZones', language], (session) =>
    fetchTimeZones(session, language),
  );
  const options = new Map<string, Option<string>>();
  for (const code of [currentTimeZone, getCalendars()[0].timeZone ?? currentTimeZone]) {
    options.set(code, { value: code, label: code.replace(/^.*\//, '').replaceAll('_', ' ') });
  }
  for (const { code, city, country, name } of query.data?.timeZones ?? []) {
    options.set(code, { value: code, label: city, detail: `${country} · ${name}` });
  }
  return [...options.values()];
}
