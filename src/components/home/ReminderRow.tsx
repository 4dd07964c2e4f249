import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useApp } from '~/data/appContext';
import { useDayLabel, useTimeFormatter } from '~/data/query.clock';
import { getFullTitle } from '~/domain/programmeText';
import { getSnapshotProgramme } from '~/domain/reminders';
import type { Reminder } from '~/domain/types';

import { ChannelLogo } from '../channel/ChannelLogo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { openProgramme } from '../common/navigation';
import { joinLabel, Touchable } from '../common/Touchable';
import { ReminderButton } from '../programme/ReminderButton';
import { cancelReminderWithUndo } from '../reminders/reminderFeedback';

function renderCancelBackground(): ReactElement {
  return (
    <View className="m-1 w-32 items-center justify-center rounded-2xl bg-live">
      <Icon name="notifications-off" color="onPrimary" />
    </View>
  );
}

type Props = { reminder: Reminder };

/** Each reconciliation replaces every reminder object, so a row compares content. */
function hasSameContent(previous: Props, next: Props): boolean {
  return JSON.stringify(previous.reminder) === JSON.stringify(next.reminder);
}

export const ReminderRow = memo(function ReminderRow({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const programme = getSnapshotProgramme(reminder);
  const time = useTimeFormatter().formatTime(programme.start);
  const day = useDayLabel(programme.start);

  const title = getFullTitle(programme);
  const caption = `${reminder.channelNameSnapshot} · ${day} ${time}`;
  const warning = joinLabel(
    reminder.isScheduleChanged && t('reminder.scheduleChanged'),
    reminder.needsScheduling && t('reminder.notScheduled')
  );
  const cancelReminder = (): void => void cancelReminderWithUndo(app, programme.id);

  return (
    // The key stops a recycled row from inheriting the open position of a cancelled one.
    <Swipeable
      key={reminder.id}
      overshootRight={false}
      renderRightActions={renderCancelBackground}
      onSwipeableOpen={cancelReminder}>
      <View className="flex-row items-center bg-card pr-1">
        <Touchable
          label={joinLabel(title, caption, warning)}
          accessibilityActions={[{ name: 'cancel', label: t('reminder.cancelAction') }]}
          onAccessibilityAction={cancelReminder}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
          onPress={() => openProgramme(programme.id)}>
          <ChannelLogo channelId={reminder.channelId} size={40} />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={3}>
              {title}
            </AppText>
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
            {warning !== '' && (
              <AppText variant="smallLabel" color="live">
                {warning}
              </AppText>
            )}
          </View>
        </Touchable>
        <ReminderButton programme={programme} variant="icon" />
      </View>
    </Swipeable>
  );
}, hasSameContent);
