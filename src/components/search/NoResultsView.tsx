import type { ComponentProps, ReactElement } from 'react';

import { useWeekStatus } from '~/data/query.cache';

import { LoadStatusView } from '../common/LoadStatusView';
import { MessageView } from '../common/MessageView';

/** Says that nothing matches only when there is a guide to search. */
export function NoResultsView(props: ComponentProps<typeof MessageView>): ReactElement {
  const status = useWeekStatus();
  return status === 'ready' ? <MessageView {...props} /> : <LoadStatusView status={status} />;
}
