import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import * as z from 'zod/mini';

import type { ApiSchemas } from '@/domain/apiTypes';
import { emailSchema } from '@/domain/validation';
import { getLanguage, i18n } from '@/i18n';

import { api } from '../api/client';
import { Button } from '../components/Button';
import { TextField } from '../components/fields';
import { ErrorNotice } from '../components/states';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({
  code: z.string().check(z.trim(), z.regex(/^\d{6}$/, 'auth.codeIncomplete')),
});

interface SignInFormProps {
  title: string;
  verifyCode(body: ApiSchemas['VerifyRequest']): Promise<unknown>;
}

function requestCode(email: string): Promise<void> {
  return api.request('post', '/auth/request-code', {
    body: { email, locale: getLanguage(i18n.language) },
  });
}

export function SignInForm({ title, verifyCode }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, email) => setRecipient(email),
  });
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(emailFormSchema) });
  if (recipient)
    return (
      <CodeForm
        email={recipient}
        verifyCode={verifyCode}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  return (
    <form
      className="stack"
      noValidate
      onSubmit={handleSubmit(({ email }) => codeRequest.mutate(email))}
    >
      <div>
        <h1>{title}</h1>
        <p>{t('auth.emailPrompt')}</p>
      </div>
      <TextField
        label={t('auth.workEmail')}
        type="email"
        autoComplete="email"
        autoFocus
        placeholder={t('auth.emailPlaceholder')}
        errorKey={formState.errors.email?.message}
        {...register('email')}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button type="submit" variant="primary" disabled={codeRequest.isPending}>
        {t('auth.sendCode')}
      </Button>
    </form>
  );
}

function CodeForm({
  email,
  verifyCode,
  onChangeEmail,
}: Pick<SignInFormProps, 'verifyCode'> & { email: string; onChangeEmail(): void }): ReactNode {
  const { t } = useTranslation();
  const verification = useMutation({ mutationFn: verifyCode });
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onSuccess: () => toast.success(t('auth.codeResent')),
  });
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(codeFormSchema) });
  return (
    <form
      className="stack"
      noValidate
      onSubmit={handleSubmit(({ code }) => verification.mutate({ email, code }))}
    >
      <div>
        <h1>{t('auth.checkEmail')}</h1>
        <p>{t('auth.codePrompt', { email })}</p>
      </div>
      <TextField
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        errorKey={formState.errors.code?.message}
        {...register('code')}
      />
      <ErrorNotice error={codeRequest.error ?? verification.error} />
      <Button type="submit" variant="primary" disabled={verification.isPending}>
        {t('auth.signIn')}
      </Button>
      <div className="row spread">
        <Button variant="link" onClick={onChangeEmail}>
          {t('auth.changeEmail')}
        </Button>
        <Button variant="link" onClick={() => codeRequest.mutate(email)}>
          {t('auth.resendCode')}
        </Button>
      </div>
    </form>
  );
}
