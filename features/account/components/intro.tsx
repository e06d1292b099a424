import type { Tone } from '@concierge/theme';
import { Column, IconBadge, type IconDefinition, Text, useShortScreen } from '@concierge/ui';

interface IntroProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  body: string;
}

/** The top of each screen before the tabs. */
export function Intro({ icon, tone, title, body }: IntroProps) {
  const short = useShortScreen();
  return (
    <Column gap="inner" paddingTop={short ? 'gap' : 56} paddingBottom="gap" paddingHorizontal="tight">
      <IconBadge icon={icon} tone={tone} size={short ? 48 : 68} />
      <Text
        kind="largeTitle"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1.4}
        marginTop={short ? 0 : 'inner'}
      >
        {title}
      </Text>
      <Text color="muted">{body}</Text>
    </Column>
  );
}
