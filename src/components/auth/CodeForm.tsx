import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToAsciiDigits } from '@/domain/digits';
import { showToast } from '@/hooks/toast';
import { useGateways } from '@/hooks/useGateways';
import { getLanguage } from '@/i18n';
import { translateError } from '@/i18n/messages';
import { requestSignInCode } from '@/services/session';
import { signIn } from '@/stores/session';

import { Button, Row, TextInput } from '../common';
import { Field } from '../form';
import { AuthHeading } from './AuthLayout';

const CODE_LENGTH = 6;

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const gateways = useGateways();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const locale = getLanguage(i18n.language);

  async function verifyCode(enteredCode: string): Promise<void> {
    if (isVerifying) return;
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t('auth.codeIncomplete'));
    setIsVerifying(true);
    try {
      await signIn(gateways, { email, code: enteredCode, locale });
    } catch (error) {
      setErrorMessage(translateError(t, error));
      setIsVerifying(false);
    }
  }

  async function resendCode(): Promise<void> {
    try {
      await requestSignInCode(gateways, { email, locale });
      handleCodeChange('');
      showToast('success', t('auth.codeResent'));
    } catch (error) {
      setErrorMessage(translateError(t, error));
    }
  }

  function handleCodeChange(text: string): void {
    const digits = convertToAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) void verifyCode(digits);
  }

  return (
    <>
      <AuthHeading title={t('auth.checkEmail')} message={t('auth.codePrompt', { email })} />
      <Field label={t('auth.code')} error={errorMessage}>
        <TextInput
          aria-label={t('auth.code')}
          icon="key-outline"
          value={code}
          isInvalid={Boolean(errorMessage)}
          onChangeText={handleCodeChange}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Field>
      <Button
        label={t('auth.signIn')}
        isLoading={isVerifying}
        onPress={() => void verifyCode(code)}
      />
      <Row justify="space-between" wrap>
        <Button variant="link" label={t('auth.changeEmail')} onPress={onChangeEmail} />
        <Button variant="link" label={t('auth.resendCode')} onPress={() => void resendCode()} />
      </Row>
    </>
  );
}
