import type { ReactElement } from 'react';

import { useRouteParameter } from '~/components/common/useRouteParameter';
import { ProgrammeSheet } from '~/components/programme/ProgrammeSheet';

export default function ProgrammeSheetRoute(): ReactElement {
  const programmeId = useRouteParameter('programmeId');
  return <ProgrammeSheet key={programmeId} programmeId={programmeId} />;
}
