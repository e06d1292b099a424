import { useState } from 'react';
import { CodeStep } from '../components/codeStep';
import { IdentifyStep } from '../components/identifyStep';

/** Two steps on one route, which keeps the e-mail or phone out of addresses and history. */
export function SignInScreen() {
  const [{ typed, identifier }, setStep] = useState<{ typed: string; identifier?: string }>({ typed: '' });
  return identifier ? (
    <CodeStep identifier={identifier} onBack={() => setStep({ typed })} />
  ) : (
    <IdentifyStep typed={typed} onSent={setStep} />
  );
}
