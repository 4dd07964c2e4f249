import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Palette } from '~/theme/colors';
import { FONT_FAMILIES } from '~/theme/typography';

import { CANVAS_WIDTH, getGridMetrics } from './gridMetrics';

type ViewName =
  | 'row'
  | 'cell'
  | 'block'
  | 'currentBlock'
  | 'dimmedBlock'
  | 'pressedBlock'
  | 'label'
  | 'narrowLabel'
  | 'detailRow';
type TextName =
  | 'title'
  | 'mutedTitle'
  | 'detail'
  | 'liveBadge'
  | 'outlinedBadge'
  | 'channelName'
  | 'tick'
  | 'nowLabel';

export type GridStyles = Record<ViewName, ViewStyle> & Record<TextName, TextStyle>;

/**
 * The grid mounts many views while it scrolls, so it uses plain styles instead of classes. Its
 * text is scaled here and not by the system, so that the text and the row height always agree.
 */
export function createGridStyles(colors: Palette, fontScale: number): GridStyles {
  const { rowHeight, columnWidth } = getGridMetrics(fontScale);
  const createFont = (fontFamily: string, size: number, color: string): TextStyle => ({
    fontFamily,
    color,
    fontSize: size * fontScale,
    lineHeight: Math.round(size * 1.36 * fontScale),
  });
  const badge = {
    ...createFont(FONT_FAMILIES.extrabold, 10, colors.muted),
    flexShrink: 1,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.muted,
  };

  return StyleSheet.create({
    row: { position: 'absolute', width: CANVAS_WIDTH, height: rowHeight, justifyContent: 'center' },
    cell: {
      position: 'absolute',
      width: columnWidth,
      height: rowHeight,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 3,
    },
    // The border draws the gap between neighbours, so a block is exactly as wide as its duration.
    block: {
      position: 'absolute',
      height: rowHeight,
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: 2,
      borderRadius: 12,
      borderColor: colors.background,
      backgroundColor: colors.card,
    },
    currentBlock: { backgroundColor: colors.tint },
    dimmedBlock: { backgroundColor: colors.background, borderColor: colors.border },
    pressedBlock: { opacity: 0.6 },
    narrowLabel: { alignItems: 'center' },
    label: { marginLeft: 7, gap: 2 },
    detailRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    title: createFont(FONT_FAMILIES.semibold, 14, colors.text),
    mutedTitle: createFont(FONT_FAMILIES.regular, 14, colors.muted),
    detail: createFont(FONT_FAMILIES.regular, 12.5, colors.muted),
    liveBadge: {
      ...badge,
      color: colors.onPrimary,
      borderColor: colors.live,
      backgroundColor: colors.live,
    },
    outlinedBadge: badge,
    // The column is narrow, so a name grows by half as much and can take two lines.
    channelName: {
      fontFamily: FONT_FAMILIES.regular,
      color: colors.text,
      fontSize: 5.25 * (1 + fontScale),
      lineHeight: 6.5 * (1 + fontScale),
      textAlign: 'center',
    },
    tick: {
      ...createFont(FONT_FAMILIES.regular, 12.5, colors.muted),
      position: 'absolute',
      top: 5,
    },
    nowLabel: {
      ...createFont(FONT_FAMILIES.extrabold, 11, colors.onPrimary),
      position: 'absolute',
      top: 4,
      textAlign: 'center',
      paddingVertical: 3,
      borderRadius: 12 * fontScale,
      backgroundColor: colors.live,
    },
  });
}
