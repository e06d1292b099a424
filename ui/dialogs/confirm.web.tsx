import { common, useStrings } from '@concierge/i18n';
import { space } from '@concierge/theme';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../controls/button';
import { Card, Column } from '../base/layout';
import { Overlay } from './overlay';
import type { Question } from './question';
import { Text } from '../base/text';

type Asked = Question & { resolve: (agreed: boolean) => void };

let show: (asked: Asked) => void;

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => show({ ...question, resolve }));
}

/** Draws the dialog, since `Alert.alert` does nothing in a browser. */
export function ConfirmHost() {
  const t = useStrings(common);
  const insets = useSafeAreaInsets();
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    show = setAsked;
  }, []);
  if (!asked) return null;
  const answer = (agreed: boolean) => {
    setAsked(undefined);
    asked.resolve(agreed);
  };
  return (
    <Overlay open title={asked.title} onClose={() => answer(false)}>
      <Card
        marginHorizontal="section"
        marginTop={insets.top + space.section}
        marginBottom={insets.bottom + space.section}
        padding="section"
        gap="section"
        flexShrink={1}
      >
        <ScrollView contentContainerStyle={{ gap: 6 }}>
          <Text kind="heading" role="heading" aria-level={2}>
            {asked.title}
          </Text>
          {!!asked.body && <Text color="muted">{asked.body}</Text>}
        </ScrollView>
        <Column gap="gap">
          <Button variant="secondary" label={asked.dismiss ?? t('cancel')} onPress={() => answer(false)} />
          <Button
            variant={asked.destructive ? 'destructive' : 'primary'}
            label={asked.action}
            onPress={() => answer(true)}
          />
        </Column>
      </Card>
    </Overlay>
  );
}
