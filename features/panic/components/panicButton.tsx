import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { radius, space, useColors } from '@concierge/theme';
import { Column, Icon, Text, Touchable, useLargeText } from '@concierge/ui';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { router } from 'expo-router';
import { strings } from '../strings';
import { useSituation } from '../useSituations';

/** Home's way in, which also tells how an open alarm stands. */
export function PanicButton() {
  const t = useStrings(strings);
  const colors = useColors();
  const stage = useSituation()?.stage;
  const largeText = useLargeText();
  return (
    <Touchable
      feedback="shrink"
      onPress={() => router.navigate(links.panic)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.margin,
        minHeight: 96,
        padding: space.section,
        borderRadius: radius.surface,
        backgroundColor: colors.panic,
      }}
    >
      <Icon icon={faTriangleExclamation} size={36} color="onPanic" />
      <Column flex={1}>
        <Text kind="figure" color="onPanic" maxFontSizeMultiplier={1.5}>
          {t('title')}
        </Text>
        <Text kind="detail" color="onPanic">
          {stage && stage !== 'closed' ? t(`${stage}.title`) : t('purpose')}
        </Text>
      </Column>
      {!largeText && <Icon icon={faChevronRight} size={15} color="onPanic" />}
    </Touchable>
  );
}
