import type { AlertType } from '@concierge/rules';
import { Accent } from '@concierge/theme';
import { IconBadge, useFeatures } from '@concierge/ui';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';

/** The icon and colour of the feature that an alert opens. */
export function AlertBadge({ type, size }: { type: AlertType; size?: number }) {
  const owner = useFeatures().find(({ alerts }) => alerts?.[type]);
  return (
    <Accent name={owner?.accent ?? 'purple'}>
      <IconBadge icon={owner?.icon ?? faBell} size={size} />
    </Accent>
  );
}
