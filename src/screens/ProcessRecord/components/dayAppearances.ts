import type { DayStatus } from '../../../domain/processRecord/processDays';
import type { ColorToken } from '../../../theme/palettes';
import type { IconName } from '../../../types/icon';

interface DayAppearance {
  icon: IconName;
  text: ColorToken;
  surface: ColorToken;
}

/** Each status has its own icon, so the calendar is readable without colour. */
export const DAY_APPEARANCES: Record<DayStatus, DayAppearance> = {
  inRange: { icon: 'check-bold', text: 'statusOk', surface: 'statusOkSurface' },
  below: { icon: 'arrow-down', text: 'mutedText', surface: 'mutedSurface' },
  above: {
    icon: 'arrow-up',
    text: 'statusProblem',
    surface: 'statusProblemSurface',
  },
  belowAndAbove: {
    icon: 'swap-vertical',
    text: 'statusProblem',
    surface: 'statusProblemSurface',
  },
  missing: { icon: 'minus', text: 'mutedText', surface: 'cardSurface' },
};

export const TURN_ICON: IconName = 'triangle';
export const TURN_ICON_SIZE = 9;
export const STATUS_ICON_SIZE = 14;
