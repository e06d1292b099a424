import type { AlertType, Follows, Language } from '@concierge/rules';
import type { AccentName } from '@concierge/theme';
import { type ComponentType, createContext, use } from 'react';
import type { IconDefinition } from './icon';

/** What a condominium can turn on and off. */
export interface CondominiumSwitches {
  reservations_enabled: boolean;
  qr_access_enabled: boolean;
}

/** All that the shell, Home and the inbox know of a feature. */
export interface Feature {
  /** Also the first segment of its routes: the screens under `/name` take its accent. */
  name: string;
  /** Its `title` labels the tile. */
  strings: Record<Language, (path: 'title') => string>;
  accent: AccentName;
  /** For its tile and its alerts. */
  icon: IconDefinition;
  /** What to fetch again when the server says that something changed. */
  follows?: Follows;
  home?: {
    /** Beside the title. */
    action?: ComponentType;
    /** Above everything else. */
    lead?: ComponentType;
    /** Between the lead and the tiles. A card with nothing to say renders null. */
    cards?: ComponentType[];
    /** The link that its tile opens. */
    tile?: string;
    shownWhen?: (condominium: CondominiumSwitches) => boolean;
  };
  /** A list of its own that the inbox leads to. */
  inboxLink?: string;
  /** The link that each of its alert types opens, given the alert's `ref_id`. */
  alertLinks?: Partial<Record<AlertType, (refId: string) => string>>;
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

export function useFeatures(): readonly Feature[] {
  return use(FeaturesContext);
}
