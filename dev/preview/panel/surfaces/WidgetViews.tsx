import type { ReactElement } from 'react';
import { METHOD_LABELS } from '../../../../src/data/labels';
import type {
  WidgetDay,
  WidgetProject,
} from '../../../../src/types/widgetSnapshot';
import { Glyph, MethodGlyph, StatusGlyph } from './Glyph';
import { WidgetChartView } from './WidgetChartView';

export interface WidgetProps {
  project: WidgetProject;
  day: WidgetDay;
  onClick: () => void;
}

export function RectangularWidget({
  project,
  day,
  onClick,
}: WidgetProps): ReactElement {
  return (
    <button className="rectangular-widget" onClick={onClick}>
      <strong>
        <Glyph name={METHOD_LABELS[project.method].icon} /> {project.name}
      </strong>
      <span>{day.countdownText}</span>
    </button>
  );
}

export function CircularWidget({ day, onClick }: WidgetProps): ReactElement {
  return (
    <button
      className="circular-widget"
      aria-label={day.accessibilityLabel}
      onClick={onClick}
    >
      {day.progress === null ? (
        <small>{day.shortCountdownLabel}</small>
      ) : (
        <svg viewBox="0 0 58 58">
          <circle
            cx={29}
            cy={29}
            r={27}
            pathLength={1}
            strokeDasharray={`${day.progress} 1`}
          />
        </svg>
      )}
      <strong>{day.shortCountdownValue}</strong>
    </button>
  );
}

export function HomeScreenWidget({
  project,
  day,
  onClick,
  size,
}: WidgetProps & { size: 'small' | 'medium' }): ReactElement {
  return (
    <button
      className={`home-widget ${size}`}
      aria-label={day.accessibilityLabel}
      onClick={onClick}
    >
      <span className="column">
        <span className="row">
          <MethodGlyph method={project.method} />
          <StatusGlyph {...day} />
        </span>
        <span className="metric">
          {project.temperatureText ?? day.shortCountdownValue}
        </span>
        <strong>{project.name}</strong>
        <small>{day.countdownText}</small>
      </span>
      {size === 'medium' && project.chart && (
        <WidgetChartView {...project.chart} />
      )}
    </button>
  );
}
