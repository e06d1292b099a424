import { useStrings } from '@concierge/i18n';
import { Accent, radius, space, useColors } from '@concierge/theme';
import { type Feature, Icon, Row, Text, Touchable, useFeatures } from '@concierge/ui';
import { router } from 'expo-router';

function InboxLink({ feature: { strings, icon }, link }: { feature: Feature; link: string }) {
  const t = useStrings(strings);
  return (
    <Touchable
      feedback="shrink"
      onPress={() => router.navigate(link)}
      style={{
        flexGrow: 1,
        padding: space.inner,
        borderRadius: radius.surface,
        backgroundColor: useColors().card,
      }}
    >
      <Row gap="gap" justifyContent="center">
        <Icon icon={icon} size={16} />
        <Text kind="label">{t('title')}</Text>
      </Row>
    </Touchable>
  );
}

/** The ways into the lists that are reached from the inbox. They are cards, since pills would pass for filters. */
export function InboxLinks() {
  return (
    <Row gap="gap" flexWrap="wrap">
      {useFeatures().map(
        (feature) =>
          feature.inboxLink && (
            <Accent key={feature.name} name={feature.accent}>
              <InboxLink feature={feature} link={feature.inboxLink} />
            </Accent>
          ),
      )}
    </Row>
  );
}
