import type { AccessLog } from '@concierge/client';
import { useLanguage } from '@concierge/i18n';
import { directionNames, methodNames } from '@concierge/rules';
import { AgendaCard, IconBadge, useDates } from '@concierge/ui';
import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faArrowRightToBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightToBracket';

const badges = {
  in: { icon: faArrowRightToBracket, tone: 'accent' },
  out: { icon: faArrowRightFromBracket, tone: 'muted' },
} as const;

export function EntryCard({ person_name, at, direction, gate, method }: AccessLog) {
  const language = useLanguage();
  return (
    <AgendaCard
      leading={<IconBadge {...badges[direction]} />}
      title={person_name}
      time={useDates().time(at)}
      detail={[directionNames[direction][language], gate, methodNames[method][language]].join(' · ')}
    />
  );
}
