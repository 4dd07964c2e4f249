import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useHasReminder } from '~/data/query.reminders';
import type { GridBlock } from '~/domain/gridLayout';
import { getFullTitle } from '~/domain/programmeText';

import type { GridContext } from './gridContext';
import { PositionedLabel } from './PositionedLabel';
import { openProgramme, openProgrammeSheet } from '../../common/navigation';
import { joinLabel } from '../../common/Touchable';

type Props = GridBlock & {
  context: GridContext;
  channelName: string;
  isCurrent: boolean;
  isDimmed: boolean;
};

export const ProgrammeBlock = memo(function ProgrammeBlock(props: Props): ReactElement {
  const { context, programme, left, width, channelName, isCurrent, isDimmed } = props;
  const { t, formatter, styles } = context;
  const hasReminder = useHasReminder(programme.id);
  const title = getFullTitle(programme);
  const times = formatter.formatTimeRange(programme);
  const openActions = (): void => openProgrammeSheet(programme.id);

  return (
    <Pressable
      role="button"
      aria-label={joinLabel(
        channelName,
        title,
        times,
        programme.mark && t(`programme.mark.${programme.mark}`),
        isCurrent && t('channel.onNow'),
        hasReminder && t('reminder.isSet'),
        isDimmed && t('guide.outsideFilter')
      )}
      accessibilityActions={context.blockActions}
      onAccessibilityAction={openActions}
      onLongPress={openActions}
      onPress={() => openProgramme(programme.id)}
      // NativeWind would discard the style function.
      cssInterop={false}
      style={({ pressed }) => [
        styles.block,
        isCurrent && styles.currentBlock,
        isDimmed && styles.dimmedBlock,
        pressed && styles.pressedBlock,
        { left, width },
      ]}>
      <PositionedLabel
        context={context}
        programme={programme}
        title={title}
        times={times}
        left={left}
        width={width}
        hasReminder={hasReminder}
        isDimmed={isDimmed}
      />
    </Pressable>
  );
});
