import type { Message } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { AgendaCard, Text, useDates } from '@concierge/ui';
import { strings } from '../strings';
import { useMarkMessageRead } from '../useMarkMessageRead';

/** A whole message. It goes under a heading of its day. */
export function MessageCard({ message: { id, subject, body, unit_id, sent_at } }: { message: Message }) {
  const t = useStrings(strings);
  useMarkMessageRead(id);
  return (
    <AgendaCard
      title={subject}
      detail={t(unit_id ? 'to.unit' : 'to.everyone')}
      time={useDates().time(sent_at)}
    >
      <Text paddingTop="gap" userSelect="text">
        {body}
      </Text>
    </AgendaCard>
  );
}
