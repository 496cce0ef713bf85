import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INDUSTRIES } from '@/domain/organization';

import { type ControlProps, SelectField, TextField } from '../form';

export function CompanyNameField<Values extends FieldValues>(
  props: ControlProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('onboarding.companyName')}
      autoComplete="organization"
      autoCapitalize="words"
    />
  );
}

export function IndustryField<Values extends FieldValues>(props: ControlProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      {...props}
      label={t('onboarding.industry')}
      icon="briefcase-outline"
      options={INDUSTRIES.map((value) => ({ value, label: t(`industries.${value}`) }))}
    />
  );
}
