import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelName, useProgramme } from '~/data/query.guide';
import { getFullTitle } from '~/domain/programmeText';

import { AiringTimeRow } from './AiringTimeRow';
import { CalendarButton } from './CalendarButton';
import { ReminderButton } from './ReminderButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { goBack } from '../common/navigation';
import { Sheet } from '../common/Sheet';

/** The bell and calendar actions of a grid block. */
export function ProgrammeSheet({ programmeId }: { programmeId: string }): ReactElement {
  const { t } = useTranslation();
  const programme = useProgramme(programmeId);
  const channelName = useChannelName(programme?.channelId ?? '');
  if (!programme) {
    return (
      <Sheet title={t('programme.notFound')}>
        <AppText color="muted">{t('programme.notFoundBody')}</AppText>
      </Sheet>
    );
  }
  return (
    <Sheet title={getFullTitle(programme)}>
      <AppText color="muted">{channelName}</AppText>
      <Card>
        <AiringTimeRow programme={programme} />
      </Card>
      <ReminderButton programme={programme} variant="pill" onPress={goBack} />
      <CalendarButton programme={programme} variant="pill" onPress={goBack} />
    </Sheet>
  );
}
