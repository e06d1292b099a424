import { useStrings } from '@concierge/i18n';
import { Screen } from '@concierge/ui';
import { strings } from '../../../parts/strings';

export default function InboxRoute() {
  return <Screen large title={useStrings(strings)('tabs.inbox')} />;
}
