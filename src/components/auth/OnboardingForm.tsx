import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import type { ApiSchemas } from '@/domain/apiTypes';
import { INDUSTRIES } from '@/domain/organization';
import { requiredTextSchema } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { getLanguage } from '@/i18n';
import { completeOnboarding, fetchRegions } from '@/services/account';
import { signOut } from '@/stores/session';

import {
  Button,
  Header,
  HeaderButton,
  type Option,
  QueryView,
  Screen,
  ScreenScroll,
} from '../common';
import { FormSection, SelectField, SelectInput, TextField } from '../form';
import { CompanyNameField, IndustryField } from '../settings/organizationFields';

const formSchema = z.object({
  memberName: requiredTextSchema,
  name: requiredTextSchema,
  country: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  industry: z.enum(INDUSTRIES),
});

type Regions = ApiSchemas['Regions'];

export function OnboardingForm(): ReactNode {
  const { t, i18n } = useTranslation();
  const language = getLanguage(i18n.language);
  const regionsQuery = useServerQuery(['regions', language], (session) =>
    fetchRegions(session, language),
  );
  const header = (
    <Header
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      hasBackButton={false}
      actions={
        <HeaderButton icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
      }
    />
  );
  if (regionsQuery.data) return <ProfileForm header={header} regions={regionsQuery.data} />;
  return (
    <Screen header={header} hasStatusBanner={false}>
      <ScreenScroll>
        <QueryView query={regionsQuery}>{() => null}</QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function buildDefaultValues({ countries }: Regions): z.infer<typeof formSchema> {
  const country = countries.find(({ code }) => code === getLocales()[0].regionCode);
  return {
    memberName: '',
    name: '',
    country: country?.code ?? 'US',
    currency: country?.currency ?? 'USD',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    industry: 'other',
  };
}

function buildOptions(entries: { code: string; name: string }[], locale: string): Option<string>[] {
  const { compare } = new Intl.Collator(locale);
  return entries
    .map(({ code, name }) => ({ value: code, label: name, detail: code }))
    .sort((first, second) => compare(first.label, second.label));
}

function ProfileForm({ header, regions }: { header: ReactNode; regions: Regions }): ReactNode {
  const { t, i18n } = useTranslation();
  const saveProfile = useAction(completeOnboarding);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: buildDefaultValues(regions),
  });

  function selectCountry(countryCode: string): void {
    const country = regions.countries.find(({ code }) => code === countryCode);
    setValue('country', countryCode);
    if (country) setValue('currency', country.currency);
  }

  const footer = (
    <Button
      label={t('onboarding.submit')}
      isLoading={saveProfile.isPending}
      onPress={handleSubmit(saveProfile.run)}
    />
  );
  return (
    <Screen header={header} footer={footer} hasStatusBanner={false}>
      <ScreenScroll>
        <FormSection title={t('onboarding.aboutYou')}>
          <TextField
            control={control}
            name="memberName"
            label={t('onboarding.yourName')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <CompanyNameField control={control} name="name" />
          <IndustryField control={control} name="industry" />
        </FormSection>
        <FormSection title={t('onboarding.region')}>
          <SelectInput
            label={t('onboarding.country')}
            hint={t('onboarding.countryHint')}
            icon="globe-outline"
            options={buildOptions(regions.countries, i18n.language)}
            value={useWatch({ control, name: 'country' })}
            onChange={selectCountry}
          />
          <SelectField
            control={control}
            name="currency"
            label={t('onboarding.currency')}
            hint={t('onboarding.currencyHint')}
            icon="cash-outline"
            options={buildOptions(regions.currencies, i18n.language)}
          />
        </FormSection>
      </ScreenScroll>
    </Screen>
  );
}
