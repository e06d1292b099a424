import { isShared, refreshLists, useAccount, useResident } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useRefreshOnReturn } from '@concierge/navigation';
import {
  Banner,
  Column,
  OfflineBanner,
  Page,
  Screen,
  TileGrid,
  useFeatures,
  useMoveInNotice,
  usePullToRefresh,
} from '@concierge/ui';
import { FeatureParts } from '../components/featureParts';
import { FeatureTile } from '../components/featureTile';

export function HomeScreen() {
  const { name, unit, condominium, moved_in_on } = useResident();
  const { residents } = useAccount();
  const notice = useMoveInNotice(moved_in_on);
  const features = useFeatures().filter(({ home }) => home?.shownWhen?.(condominium) ?? true);
  const online = useOnline();
  const cardPaths = features.flatMap(({ home, follows = {} }) =>
    home?.cards ? Object.values(follows).flat() : [],
  );
  const refresh = () => refreshLists('/me', ...cardPaths);
  const refreshControl = usePullToRefresh(refresh);
  useRefreshOnReturn(refresh);
  return (
    <Screen
      large
      scroll={false}
      title={unit.label}
      subtitle={isShared(residents) ? `${name} · ${condominium.name}` : condominium.name}
      action={<FeatureParts features={features} pick={(home) => [home.action]} />}
    >
      <Page refreshControl={refreshControl}>
        <Column gap="margin">
          <FeatureParts features={features} pick={(home) => [home.lead]} />
          {!online && <OfflineBanner />}
          {!!notice && <Banner message={notice} />}
          <FeatureParts features={features} pick={(home) => home.cards} />
          <TileGrid>
            {features.map(
              (feature) =>
                feature.home?.tile && (
                  <FeatureTile key={feature.name} feature={feature} link={feature.home.tile} />
                ),
            )}
          </TileGrid>
        </Column>
      </Page>
    </Screen>
  );
}
