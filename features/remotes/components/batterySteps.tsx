import { useStrings } from '@concierge/i18n';
import { Card, Column, Row, Text } from '@concierge/ui';
import { strings } from '../strings';

/** How to change a battery, in words that hold for most remotes. */
export function BatterySteps({ type }: { type: string | null }) {
  const t = useStrings(strings);
  const steps = [
    type
      ? { title: t('steps.buy.title', { type }), body: t('steps.buy.body') }
      : { title: t('steps.findOut.title'), body: t('steps.findOut.body') },
    ...(['open', 'swap', 'press'] as const).map((step) => ({
      title: t(`steps.${step}.title`),
      body: t(`steps.${step}.body`),
    })),
  ];
  return (
    <Card role="list" aria-label={t('steps.title')} gap="inner">
      {steps.map(({ title, body }, index) => (
        <Row key={title} role="listitem" gap="inner" alignItems="flex-start">
          <Column
            width={28}
            height={28}
            borderRadius="pill"
            backgroundColor="accentTint"
            alignItems="center"
            justifyContent="center"
          >
            <Text kind="title" color="accent" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </Column>
          <Column flex={1} paddingTop={3}>
            <Text kind="title">{title}</Text>
            <Text color="muted">{body}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
