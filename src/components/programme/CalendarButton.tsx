import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import { useHasCalendarLink } from '~/data/query.calendar';
import { useTimeFormatter } from '~/data/query.clock';
import { useChannelName } from '~/data/query.guide';
import { getFullTitle } from '~/domain/programmeText';

import type { ProgrammeActionProps } from './ReminderButton';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { showToast } from '../common/toast';

export function CalendarButton({
  programme,
  variant,
  onPress,
}: ProgrammeActionProps): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useApp();
  const time = useTimeFormatter().formatTime(programme.start);
  const channelName = useChannelName(programme.channelId);
  const isLinked = useHasCalendarLink(programme);

  async function addToCalendar(): Promise<void> {
    onPress?.();
    const result = await actions.addToCalendar(programme, channelName);
    const settingsLink = {
      text: t('tabs.settings'),
      onPress: () => void services.dialogs.openAppSettings(),
    };
    showToast(t(`calendar.${result}`), result === 'denied' ? settingsLink : undefined);
  }

  const icon = isLinked ? 'calendar' : 'calendar-outline';
  if (variant === 'pill') {
    const text = t(isLinked ? 'calendar.linked' : 'calendar.add');
    return (
      <PillButton
        variant="secondary"
        icon={icon}
        text={text}
        className="grow"
        onPress={addToCalendar}
      />
    );
  }
  const values = { title: getFullTitle(programme), time };
  return (
    <IconButton
      icon={icon}
      color={isLinked ? 'primary' : 'muted'}
      label={t(isLinked ? 'calendar.linkedLabel' : 'calendar.addLabel', values)}
      onPress={addToCalendar}
    />
  );
}
