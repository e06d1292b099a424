import { Accent } from '@concierge/theme';
import type { Feature } from '@concierge/ui';
import type { ComponentType } from 'react';

interface FeaturePartsProps {
  features: Feature[];
  pick: (home: NonNullable<Feature['home']>) => (ComponentType | undefined)[] | undefined;
}

/** What the features put in one place on Home, each in its own accent. */
export function FeatureParts({ features, pick }: FeaturePartsProps) {
  return features.flatMap(({ name, accent, home = {} }) =>
    pick(home)?.map(
      (Part, index) =>
        Part && (
          <Accent key={`${name} ${index}`} name={accent}>
            <Part />
          </Accent>
        ),
    ),
  );
}
