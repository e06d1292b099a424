import type { Tone } from '@concierge/theme';
import { Column, IconBadge, type IconDefinition, Text } from '@concierge/ui';

interface IntroProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  body: string;
}

/** The top of each screen before the tabs. */
export function Intro({ icon, tone, title, body }: IntroProps) {
  return (
    <Column gap="inner" paddingTop={56} paddingBottom="gap" paddingHorizontal="tight">
      <IconBadge icon={icon} tone={tone} size={68} />
      <Text kind="largeTitle" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} marginTop="inner">
        {title}
      </Text>
      <Text color="muted">{body}</Text>
    </Column>
  );
}
