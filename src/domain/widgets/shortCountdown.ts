import type { WidgetDay } from '../../types/widgetSnapshot';
import { type Countdown, isCountdownDue } from '../assessment/countdown';

type ShortCountdown = Pick<
  WidgetDay,
  'shortCountdownLabel' | 'shortCountdownValue'
>;

/** Abbreviates `countdown` for the circular widget and the Dynamic Island. */
export function abbreviateCountdown(countdown: Countdown): ShortCountdown {
  switch (countdown.kind) {
    case 'turn':
      return {
        shortCountdownLabel: countdown.isOptional ? 'Turn?' : 'Turn',
        shortCountdownValue: isCountdownDue(countdown)
          ? 'Today'
          : `${countdown.remainingDays}d`,
      };
    case 'turnSuspended':
      return { shortCountdownLabel: 'Cool it', shortCountdownValue: 'Now' };
    case 'filling':
      return {
        shortCountdownLabel: 'Filling',
        shortCountdownValue: `${countdown.day}d`,
      };
    case 'ferment':
      return {
        shortCountdownLabel: 'Ferment',
        shortCountdownValue: `${countdown.day}/${countdown.totalDays}`,
      };
    case 'phaseEnd':
      return {
        shortCountdownLabel: 'Ready',
        shortCountdownValue: isCountdownDue(countdown)
          ? 'Now'
          : `${countdown.remainingDays}d`,
      };
    case 'curingDay':
      return {
        shortCountdownLabel: 'Curing',
        shortCountdownValue: `${countdown.day}d`,
      };
    case 'dayCount':
    case 'finished':
      return {
        shortCountdownLabel: 'Day',
        shortCountdownValue: String(countdown.day),
      };
  }
}
