import { useLanguage } from '@concierge/i18n';
import { beganEarlierNote, nameOnlyNote, totalNotes, type VisitCounts } from '@concierge/rules';
import { Column, Icon, Row, Text, Touchable } from '@concierge/ui';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';

interface TotalNotesProps {
  counts: VisitCounts & { began_earlier: number };
  /** Runs the sentences together, to leave room for the list. */
  compact?: boolean;
}

/** What the figures above leave out or count in part, in the words that the PDF and the CSV use. */
export function TotalNotes({ counts, compact }: TotalNotesProps) {
  const language = useLanguage();
  const notes = totalNotes(counts, language);
  if (counts.began_earlier > 0) notes.push(beganEarlierNote(counts.began_earlier, language));
  if (notes.length === 0) return null;
  return (
    <Row gap={6} alignItems="flex-start" paddingTop="tight">
      <Column paddingTop={2}>
        <Icon icon={faCircleInfo} size={12} color="muted" />
      </Column>
      <Column flex={1} gap="tight">
        {(compact ? [notes.join(' ')] : notes).map((note) => (
          <Text key={note} kind="caption">
            {note}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** The people whom no total counts, since the gate has only their names. */
export function NameOnlyLink({ count, onPress }: { count: number; onPress: () => void }) {
  const language = useLanguage();
  return (
    <Touchable
      onPress={() => onPress()}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -6 }}
    >
      <Icon icon={faUser} size={12} />
      <Text kind="caption" color="accent" flex={1}>
        {nameOnlyNote(count, language)}
      </Text>
      <Icon icon={faChevronRight} size={11} />
    </Touchable>
  );
}
