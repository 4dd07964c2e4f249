import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '~/data/appContext';
import { useChannel, useChannelName, usePhase } from '~/data/query.guide';
import type { Programme } from '~/domain/types';

import { CalendarButton } from './CalendarButton';
import { ProgrammeSummary } from './ProgrammeSummary';
import { ReminderButton } from './ReminderButton';
import { OpenLiveButton } from '../channel/OpenLiveButton';
import { AppText } from '../common/AppText';
import { ShareButton } from '../common/ShareButton';
import { FollowProgrammeCard } from '../follows/FollowProgrammeCard';
import { ScheduleChangedNotice } from '../reminders/ScheduleChangedNotice';

export function ProgrammeDetails({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  const channel = useChannel(programme.channelId);
  const channelName = useChannelName(programme.channelId);
  const isCurrent = usePhase(programme) === 'current';
  const { description, category } = programme;
  return (
    <View className="gap-3">
      <ScheduleChangedNotice programmeId={programme.id} />
      <ProgrammeSummary programme={programme} />
      {isCurrent && channel?.liveUrl ? (
        <OpenLiveButton channel={channel} />
      ) : (
        <ReminderButton programme={programme} variant="pill" />
      )}
      <View className="flex-row flex-wrap gap-3">
        <CalendarButton programme={programme} variant="pill" />
        <ShareButton onShare={() => actions.shareProgramme(programme, channelName)} />
      </View>
      {description !== null && (
        <AppText selectable className="py-1">
          {description}
        </AppText>
      )}
      {category !== null && (
        <AppText variant="caption" color="muted">
          {t('programme.category', { category })}
        </AppText>
      )}
      <FollowProgrammeCard programme={programme} />
    </View>
  );
}
