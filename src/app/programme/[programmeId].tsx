import type { ReactElement } from 'react';

import { useRouteParameter } from '~/components/common/useRouteParameter';
import { ProgrammeScreen } from '~/components/programme/ProgrammeScreen';

export default function ProgrammeRoute(): ReactElement {
  const programmeId = useRouteParameter('programmeId');
  return <ProgrammeScreen key={programmeId} programmeId={programmeId} />;
}
