import { common, useStrings } from '@concierge/i18n';
import { fontFamilies, touchTarget, useColors } from '@concierge/theme';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { IconButton } from './button';
import { Icon } from '../base/icon';
import { Row } from '../base/layout';

interface SearchFieldProps {
  /** The placeholder and the screen-reader name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const t = useStrings(common);
  const colors = useColors();
  return (
    <Row backgroundColor="fill" borderRadius="control" paddingLeft="inner" gap="gap">
      <Icon icon={faMagnifyingGlass} size={15} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        maxLength={100}
        maxFontSizeMultiplier={1.6}
        autoCorrect={false}
        enterKeyHint="search"
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: touchTarget,
          color: colors.text,
          fontFamily: fontFamilies.regular,
          fontSize: 16,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {!!value && (
        <IconButton bare icon={faCircleXmark} color="muted" label={t('clear')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

/** The trimmed text once typing pauses, so that a search is not sent for each letter. */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? 300 : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled.trim();
}
