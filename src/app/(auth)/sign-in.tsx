import { type ReactNode, useState } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { SignOutNotice } from '@/components/auth/SignOutNotice';

export default function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <AuthLayout>
      <SignOutNotice />
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm defaultEmail={email} onCodeSent={handleCodeSent} />
      )}
    </AuthLayout>
  );
}
