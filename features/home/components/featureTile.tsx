import { useStrings } from '@concierge/i18n';
import { Accent } from '@concierge/theme';
import { type Feature, Tile } from '@concierge/ui';
import { router } from 'expo-router';

export function FeatureTile({
  feature: { strings, accent, icon },
  link,
}: {
  feature: Feature;
  link: string;
}) {
  const t = useStrings(strings);
  return (
    <Accent name={accent}>
      <Tile icon={icon} label={t('title')} onPress={() => router.navigate(link)} />
    </Accent>
  );
}
