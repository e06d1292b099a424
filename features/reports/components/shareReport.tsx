import { download } from '@concierge/client';
import { shareFile, useOnline } from '@concierge/device';
import { common, useLanguage, useStrings } from '@concierge/i18n';
import { capitalize, formatPeriod, type Period } from '@concierge/rules';
import { Banner, Button, Column, explainFailure, IconButton, Sheet, Text } from '@concierge/ui';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { strings } from '../strings';
import type { ReportView } from '../useVisitReport';

interface ShareReportProps {
  period: Period;
  view: Exclude<ReportView, 'to-check'> | 'statement';
  q?: string;
  visitorId?: string;
  /** What the file is about: the view, or the visitor's name. */
  subject: string;
}

const formats = [
  { format: 'pdf', icon: faFileLines, variant: 'primary' },
  { format: 'csv', icon: faTable, variant: 'secondary' },
] as const;

/** The server writes the file, so it holds the whole result and not only the pages loaded here. */
function FormatChoice({
  period,
  view,
  q,
  visitorId,
  subject,
  onShared,
}: ShareReportProps & { onShared: () => void }) {
  const t = useStrings(strings);
  const shared = useStrings(common);
  const language = useLanguage();
  const online = useOnline();
  const share = useMutation({
    mutationFn: async (format: string) =>
      shareFile(
        await download('/visit-records/export', { ...period, q, visitor_id: visitorId, view, format }),
      ),
  });
  const about = [subject, capitalize(formatPeriod(period, language))];
  if (q) about.push(t('share.named', { text: q }));
  return (
    <>
      <Text color="muted">{about.join(' · ')}</Text>
      {!online && <Banner tone="muted" message={shared('offline.action')} />}
      {online && share.isError && <Banner tone="danger" message={explainFailure(share.error)} />}
      <Column gap="gap">
        {formats.map(({ format, ...look }) => {
          const busy = share.isPending && share.variables === format;
          return (
            <Button
              key={format}
              {...look}
              label={t(`share.${format}`)}
              busy={busy}
              disabled={!online || (share.isPending && !busy)}
              onPress={() => share.mutate(format, { onSuccess: onShared })}
            />
          );
        })}
      </Column>
    </>
  );
}

export function ShareReport(props: ShareReportProps) {
  const t = useStrings(strings);
  const [open, setOpen] = useState(false);
  const title = t(props.view === 'statement' ? 'share.statement' : 'share.title');
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon={faArrowUpFromBracket} label={title} onPress={() => setOpen(true)} />
      <Sheet title={title} open={open} onClose={close}>
        <FormatChoice {...props} onShared={close} />
      </Sheet>
    </>
  );
}
