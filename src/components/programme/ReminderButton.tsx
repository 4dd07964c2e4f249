import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import { useTimeFormatter } from '~/data/query.clock';
import { usePhase } from '~/data/query.guide';
import { useHasReminder } from '~/data/query.reminders';
import { useSetting } from '~/data/query.settings';
import { getFullTitle } from '~/domain/programmeText';
import type { Programme } from '~/domain/types';

import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { cancelReminderWithUndo, setReminderWithFeedback } from '../reminders/reminderFeedback';

export type ProgrammeActionProps = {
  programme: Programme;
  variant: 'icon' | 'pill';
  /** Runs before the action. A sheet closes itself here, so that it does not cover the toast. */
  onPress?(): void;
};

export function ReminderButton({
  programme,
  variant,
  onPress,
}: ProgrammeActionProps): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const time = useTimeFormatter().formatTime(programme.start);
  const minutes = useSetting('leadMinutes');
  const phase = usePhase(programme);
  const hasStarted = phase !== 'upcoming';
  const isOn = useHasReminder(programme.id) && !hasStarted;

  function getText(): string {
    if (hasStarted) return t(phase === 'ended' ? 'programme.ended' : 'reminder.alreadyStarted');
    if (isOn) return t('reminder.cancelAction');
    return minutes === 0 ? t('reminder.remindAtStart') : t('reminder.remindBefore', { minutes });
  }

  function toggleReminder(): void {
    onPress?.();
    app.services.device.playHaptic();
    void (isOn
      ? cancelReminderWithUndo(app, programme.id)
      : setReminderWithFeedback(app, programme));
  }

  const icon = isOn ? 'notifications' : 'notifications-outline';
  if (variant === 'pill') {
    return (
      <PillButton
        variant={isOn ? 'tinted' : 'primary'}
        icon={icon}
        text={getText()}
        disabled={hasStarted}
        onPress={toggleReminder}
      />
    );
  }
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={icon}
      color={isOn ? 'primary' : 'muted'}
      label={t(isOn ? 'reminder.cancel' : 'reminder.set', { title: getFullTitle(programme), time })}
      disabled={hasStarted}
      onPress={toggleReminder}
    />
  );
}
