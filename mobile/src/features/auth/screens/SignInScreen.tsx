import type { SignInProof } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { requestSignIn, verifySignIn } from '../../../api/auth';
import { useAppLinks, useHardwareBack } from '../../../hooks';
import { describeError, i18n, useLanguage } from '../../../i18n';
import { useSessionManager, useSessionState } from '../../../session';
import { CodeStep } from '../components/CodeStep';
import { SignInView } from './SignInScreen.view';

const SIGN_IN_LINK = /^sign-in\/?\?token=([\w-]+)/;

export function SignInScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const session = useSessionState();
  const language = useLanguage();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : undefined;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [codeSentAtMs, setCodeSentAtMs] = useState<number | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const errorMessage = error ? describeError(error) : undefined;

  async function sendCode(address: string): Promise<void> {
    setError(null);
    setEmail(address);
    try {
      await requestSignIn(sessionManager.anonymousApi, { email: address, language });
      setCodeSentAtMs(Date.now());
    } catch (requestError) {
      setError(requestError);
    }
  }

  async function submitProof(proof: SignInProof): Promise<void> {
    setError(null);
    setIsVerifying(true);
    try {
      await sessionManager.signIn(await verifySignIn(sessionManager.anonymousApi, proof));
    } catch (verifyError) {
      setError(verifyError);
      setIsVerifying(false);
    }
  }

  function returnToEmail(): void {
    setError(null);
    setCodeSentAtMs(null);
  }

  useHardwareBack(codeSentAtMs === null ? undefined : returnToEmail);
  useAppLinks(path => {
    const token = SIGN_IN_LINK.exec(path)?.[1];
    if (token) void submitProof({ token });
  });

  if (codeSentAtMs !== null) {
    return (
      <CodeStep
        key={codeSentAtMs}
        email={email}
        sentAtMs={codeSentAtMs}
        isVerifying={isVerifying}
        errorMessage={errorMessage}
        onSubmit={code => submitProof({ email, code })}
        onResend={() => sendCode(email)}
        onBack={returnToEmail}
      />
    );
  }
  return (
    <SignInView
      initialEmail={email}
      language={language}
      hasSessionExpired={expiredEmail !== undefined}
      isVerifying={isVerifying}
      errorMessage={errorMessage}
      onChangeLanguage={i18n.changeLanguage}
      onSubmit={sendCode}
    />
  );
}
