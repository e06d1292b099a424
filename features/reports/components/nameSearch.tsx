import { common, useStrings } from '@concierge/i18n';
import { Button, Column, Row, SearchField } from '@concierge/ui';
import { strings } from '../strings';

/** Takes the tabs' place, so that the results stay above the keyboard. Cancelling gives `undefined`. */
export function NameSearch({ text, onChange }: { text: string; onChange: (text?: string) => void }) {
  const t = useStrings(strings);
  const shared = useStrings(common);
  return (
    <Row marginRight={-12}>
      <Column flex={1}>
        <SearchField autoFocus label={t('search')} value={text} onChange={onChange} />
      </Column>
      <Button variant="plain" label={shared('cancel')} onPress={() => onChange(undefined)} />
    </Row>
  );
}
