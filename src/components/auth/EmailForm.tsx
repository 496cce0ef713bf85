import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { getErrorCode } from '@/domain/errors';
import { emailSchema } from '@/domain/validation';
import { useGateways } from '@/hooks/useGateways';
import { getLanguage } from '@/i18n';
import { requestSignInCode } from '@/services/session';

import { Button, Text } from '../common';
import { TextField } from '../form';
import { AuthHeading } from './AuthLayout';

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const gateways = useGateways();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });

  async function sendCode({ email }: { email: string }): Promise<void> {
    try {
      await requestSignInCode(gateways, { email, locale: getLanguage(i18n.language) });
      onCodeSent(email);
    } catch (error) {
      const code = getErrorCode(error);
      setError('email', {
        message: code === 'invalid_input' ? 'validation.email' : `errors.${code}`,
      });
    }
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(sendCode)();
  }

  return (
    <>
      <AuthHeading title={t('auth.signIn')} message={t('auth.emailPrompt')} />
      <TextField
        control={control}
        name="email"
        label={t('auth.workEmail')}
        placeholder={t('auth.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.sendCode')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('auth.newAccountHint')}
      </Text>
    </>
  );
}
