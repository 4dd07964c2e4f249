import { useWindowDimensions } from 'react-native';

import { useSystemValue } from '~/data/query.settings';

const MIN_SCALED_WIDTH = 280;

/** True when the text is so large for the screen that a row must stack its parts. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useSystemValue('fontScale') < MIN_SCALED_WIDTH;
}
