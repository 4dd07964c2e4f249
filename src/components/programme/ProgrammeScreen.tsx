import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekStatus } from '~/data/query.cache';
import { useProgramme } from '~/data/query.guide';
import { useOtherAirings } from '~/data/query.search';
import type { Programme } from '~/domain/types';

import { ProgrammeDetails } from './ProgrammeDetails';
import { createProgrammeItems, renderProgrammeItem } from './programmeItems';
import { NotAvailableScreen } from '../common/NotAvailableScreen';
import { DetailScreen } from '../common/Screen';
import { SectionHeading } from '../common/SectionHeading';
import { VirtualList } from '../common/VirtualList';

function ProgrammeContent({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const airings = useOtherAirings(programme);
  const items = useMemo(() => createProgrammeItems(airings, 'airing'), [airings]);
  return (
    <VirtualList
      items={items}
      renderItem={renderProgrammeItem}
      ListHeaderComponent={
        <>
          <ProgrammeDetails programme={programme} />
          {items.length > 0 && <SectionHeading text={t('programme.otherAirings')} />}
        </>
      }
    />
  );
}

export function ProgrammeScreen({ programmeId }: { programmeId: string }): ReactElement {
  const { t } = useTranslation();
  const programme = useProgramme(programmeId);
  const status = useWeekStatus();
  if (!programme) {
    return (
      <NotAvailableScreen
        status={status}
        title={t('programme.notFound')}
        body={t('programme.notFoundBody')}
      />
    );
  }
  return (
    <DetailScreen>
      <ProgrammeContent programme={programme} />
    </DetailScreen>
  );
}
