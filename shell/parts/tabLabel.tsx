import { Column, Text } from '@concierge/ui';

/** A tab's name, and its count over the icon. The count follows the name here, as it does when spoken. */
export function TabLabel({ title, focused, count }: { title: string; focused: boolean; count: number }) {
  const small = { kind: 'label', fontSize: 11, lineHeight: '15px', maxFontSizeMultiplier: 1.3 } as const;
  return (
    <>
      <Text {...small} color={focused ? 'accent' : 'muted'} numberOfLines={1}>
        {title}
      </Text>
      {count > 0 && (
        <Column
          position="absolute"
          top={1}
          left="50%"
          marginLeft={4}
          minWidth={20}
          paddingHorizontal="tight"
          alignItems="center"
          borderRadius="pill"
          borderWidth={2}
          borderColor="page"
          backgroundColor="accent"
        >
          <Text {...small} color="onAccent">
            {count}
          </Text>
        </Column>
      )}
    </>
  );
}
