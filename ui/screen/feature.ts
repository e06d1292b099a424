import { type AlertType, alertTypes, type Follows, type Language, type Wording } from '@concierge/rules';
import type { AccentName } from '@concierge/theme';
import { type ComponentType, createContext, use } from 'react';
import type { IconDefinition } from '../base/icon';

/** What a condominium can turn on and off. */
export interface CondominiumSwitches {
  reservations_enabled: boolean;
  qr_access_enabled: boolean;
  plate_rotation_city: boolean;
}

/** How the inbox and Profile show one type of alert. The server words the alert itself. */
export interface FeatureAlert {
  /** The link that it opens, given the alert's `ref_id`. */
  link: (refId: string) => string;
  /** The feature's own card on Home shows the chosen unit's unread ones, so the row of alerts leaves them out. */
  onHomeCard?: boolean;
  /** The screens that tell of the record themselves, so that the alert needs no toast there. */
  shownAt?: (refId: string) => string[];
  /** The label of its filter in the inbox. */
  chip: Wording;
  chipShownWhen?: (condominium: CondominiumSwitches) => boolean;
  /** The label of its switch in Profile. */
  toggle: Wording;
  /** Shown under that label while the switch is on. */
  ToggleNote?: ComponentType;
}

/** All that the shell, Home, the inbox and Profile know of a feature. */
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
  /** The types of alert that are about its records. */
  alerts?: Partial<Record<AlertType, FeatureAlert>>;
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

export function useFeatures(): readonly Feature[] {
  return use(FeaturesContext);
}

/** Each type of alert with the feature that owns it, in the order of `alertTypes`. */
export function useFeatureAlerts() {
  const features = useFeatures();
  return alertTypes.flatMap((type) =>
    features.flatMap((feature) => {
      const alert = feature.alerts?.[type];
      return alert ? { ...alert, type, feature } : [];
    }),
  );
}
