import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { text: string; label?: string; isExpanded: boolean; onPress(): void };

/** A card row that shows or hides other rows. */
export function DisclosureRow({ text, label = text, isExpanded, onPress }: Props): ReactElement {
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      className="flex-row items-center justify-center gap-1.5 px-3 py-1"
      onPress={onPress}>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      <AppText variant="caption" color="muted" className="shrink">
        {text}
      </AppText>
    </Touchable>
  );
}
