import type { Visitor } from '@concierge/client';
import { links } from '@concierge/rules';
import { Banner } from '@concierge/ui';
import { router } from 'expo-router';
import { useVisitorWords } from '../useVisitorWords';

/** Points to another registration that lets the same person in. */
export function OtherPass({ pass, wording }: { pass: Visitor; wording: 'already' | 'another' }) {
  const { t, periodOf } = useVisitorWords();
  return (
    <Banner
      message={t(`otherPass.${wording}`, { name: pass.name, period: periodOf(pass) })}
      action={{ label: t('otherPass.open'), onPress: () => router.navigate(links.visitor(pass.id)) }}
    />
  );
}
