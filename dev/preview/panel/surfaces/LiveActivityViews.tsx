import type { ReactElement } from 'react';
import type {
  LiveActivityGauge,
  LiveActivityState,
} from '../../../../src/types/widgetSnapshot';
import { MethodGlyph, StatusGlyph } from './Glyph';

function formatCssPercentage(fraction: number): string {
  return `${fraction * 100}%`;
}

function Gauge({
  position,
  targetRange: { lower, upper },
  lowerText,
  upperText,
}: LiveActivityGauge): ReactElement {
  return (
    <span className="gauge">
      <span
        className="target"
        style={{
          left: formatCssPercentage(lower),
          width: formatCssPercentage(upper - lower),
        }}
      />
      <span className="thumb" style={{ left: formatCssPercentage(position) }} />
      <small style={{ left: formatCssPercentage(lower) }}>{lowerText}</small>
      <small style={{ left: formatCssPercentage(upper) }}>{upperText}</small>
    </span>
  );
}

export function DynamicIsland({
  state,
}: {
  state?: LiveActivityState;
}): ReactElement {
  return (
    <div className="dynamic-island row">
      {state && (
        <>
          <MethodGlyph method={state.method} />
          <strong>{state.compactText}</strong>
        </>
      )}
    </div>
  );
}

export function LiveActivityBanner({
  state,
  onClick,
}: {
  state: LiveActivityState;
  onClick: () => void;
}): ReactElement {
  return (
    <button className="live-activity" onClick={onClick}>
      <span className="row">
        <span className="tile">
          <MethodGlyph method={state.method} />
        </span>
        <span className="column">
          <strong>{state.name}</strong>
          <small>{state.detailText}</small>
        </span>
        <span className="trailing">
          <span className="metric">{state.temperatureText}</span>
          <StatusGlyph {...state} />
        </span>
      </span>
      {state.gauge && <Gauge {...state.gauge} />}
    </button>
  );
}
