import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from './layout';
import { useLargeText } from './screenSize';

/** A picture beside its words, or over them when the text is large. */
export function MediaRow({ media, children }: PropsWithChildren<{ media: ReactNode }>) {
  const stacked = useLargeText();
  return (
    <Column
      flexDirection={stacked ? 'column' : 'row'}
      alignItems={stacked ? 'stretch' : 'center'}
      gap="inner"
    >
      {media}
      <Column flexShrink={1} gap={2}>
        {children}
      </Column>
    </Column>
  );
}
