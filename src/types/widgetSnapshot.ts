/**
 * The JSON that the widgets and the Live Activity decode. All text is final
 * and all geometry is normalized, so native code applies no domain rule.
 *
 * Every type here has a Swift counterpart of the same name, and every
 * `Widget*` type a Kotlin one. `npm run check:native` compares their fields.
 */

/**
 * Increment here and in both decoders when a `Widget*` type changes. A widget
 * that finds another version asks the user to open the app.
 */
export const WIDGET_SNAPSHOT_VERSION = 1;

/** Selects the icon and its colour. */
export type WidgetMethod =
  'hot' | 'vermi' | 'bokashi' | 'cold' | 'tumbler' | 'johnsonSu';

/** Selects the badge's icon and colours. */
export type WidgetStatus = 'ok' | 'attention' | 'problem';

export interface WidgetSnapshot {
  /** `WIDGET_SNAPSHOT_VERSION`. */
  version: number;
  /**
   * Every unfinished project, in the order of the widgets' project picker. A
   * widget configured with an absent id says that its project is finished or
   * deleted.
   */
  projects: WidgetProject[];
}

export interface WidgetProject {
  id: string;
  name: string;
  method: WidgetMethod;
  /** Opened by a tap: `tilth://projects/<id>`. */
  url: string;
  /**
   * The latest temperature in the user's unit: "61°". When null, home screen
   * widgets show `WidgetDay.shortCountdownValue` instead.
   */
  temperatureText: string | null;
  /** Null when the project has no temperature. */
  chart: WidgetChart | null;
  /**
   * Today and the days after it, ascending, with the same dates for every
   * project; 14 cover the 7-day Attention rule. A widget draws the first day
   * that is not in the past. After the last, it asks the user to open the app.
   */
  days: WidgetDay[];
}

/** A project on one local calendar day, assuming nothing more is logged. */
export interface WidgetDay {
  /** `YYYY-MM-DD`. */
  date: string;
  /**
   * Whether a widget with no configured project shows this one. True for
   * exactly one project per date: the pinned one, otherwise the most urgent.
   */
  isDefault: boolean;
  status: WidgetStatus;
  /** "OK", "Attention" or "Problem". */
  statusText: string;
  /** "Turn in 2 days", "Ferment day 6 of 14" or "Day 41". */
  countdownText: string;
  /** Caption of `shortCountdownValue`, up to 7 characters: "Turn", "Day". */
  shortCountdownLabel: string;
  /** The countdown in up to 5 characters: "2d", "Today", "6/14" or "41". */
  shortCountdownValue: string;
  /**
   * Elapsed fraction (0 to 1) of a phase with a fixed length, drawn as a ring
   * in the circular lock screen widget. Null draws no ring.
   */
  progress: number | null;
  /** The whole widget as one sentence for screen readers. */
  accessibilityLabel: string;
}

/** The temperature curve of wide home screen widgets. */
export interface WidgetChart {
  /** At least one point, with strictly ascending `x`. */
  points: WidgetChartPoint[];
  /** The target range on the `y` axis, or null when the phase has none. */
  targetRange: WidgetRange | null;
}

export interface WidgetChartPoint {
  /** 0 is the left edge and 1 the right edge. */
  x: number;
  /** 0 is the bottom edge and 1 the top edge. */
  y: number;
}

/** An interval of a normalized axis: 0 <= `lower` <= `upper` <= 1. */
export interface WidgetRange {
  lower: number;
  upper: number;
}

/** The pinned project on iOS. ActivityKit limits the JSON to 4 KB. */
export interface LiveActivityState {
  name: string;
  method: WidgetMethod;
  /** Opened by a tap: `tilth://projects/<id>`. */
  url: string;
  status: WidgetStatus;
  /** "OK", "Attention" or "Problem". */
  statusText: string;
  /** The latest temperature with its unit: "61°C". */
  temperatureText: string | null;
  /** For the compact Dynamic Island, up to 5 characters: "61°" or "6/14". */
  compactText: string;
  /** "Turn in 2 days · logged 7:40". */
  detailText: string;
  /** When `detailText` expires (the next local midnight), in epoch ms. */
  staleAtMs: number;
  /**
   * Replaces `detailText` from `staleAtMs`: "Turn in 1 day · logged
   * yesterday". An activity lasts 12 hours at most, so one successor suffices.
   */
  staleDetailText: string;
  /** Null without both a temperature and a target range. */
  gauge: LiveActivityGauge | null;
}

/** The latest temperature on a track from 0 (left) to 1 (right). */
export interface LiveActivityGauge {
  position: number;
  targetRange: WidgetRange;
  /** Label of `targetRange.lower`: "55°". */
  lowerText: string;
  /** Label of `targetRange.upper`: "65°". */
  upperText: string;
}
