import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { PropsWithChildren } from 'react';
import { Icon, type IconDefinition } from '../base/icon';
import { Row } from '../base/layout';
import { Touchable } from '../base/touchable';

/** An arrow without `onPress` has nowhere to go, and is disabled. */
interface Step {
  label: string;
  onPress?: () => void;
}

function Arrow({ icon, label, onPress }: Step & { icon: IconDefinition }) {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={{ alignItems: 'center' }}
    >
      <Icon icon={icon} size={16} color={onPress ? 'accent' : 'hairline'} />
    </Touchable>
  );
}

/** A title between two arrows. */
export function Stepper({ back, forward, children }: PropsWithChildren<{ back: Step; forward: Step }>) {
  return (
    <Row>
      <Arrow icon={faChevronLeft} {...back} />
      <Row flex={1} justifyContent="center">
        {children}
      </Row>
      <Arrow icon={faChevronRight} {...forward} />
    </Row>
  );
}
