import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { METHOD_LABELS, STATUS_ICONS } from '../../../../src/data/labels';
import { darkPalette, STATUS_COLORS } from '../../../../src/theme/palettes';
import type { Method, Status } from '../../../../src/types/compost';
import type { IconName } from '../../../../src/types/icon';

// The panel is outside the app's frame, where react-native-web adds no styles,
// so it cannot use the app's components.

export function Glyph({
  name,
  color,
}: {
  name: IconName;
  color?: string;
}): ReactElement {
  return (
    <span aria-hidden className="glyph" style={{ color }}>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}

export function MethodGlyph({ method }: { method: Method }): ReactElement {
  return (
    <Glyph name={METHOD_LABELS[method].icon} color={darkPalette[method]} />
  );
}

export function StatusGlyph({
  status,
  statusText,
}: {
  status: Status;
  statusText: string;
}): ReactElement {
  const { text, surface } = STATUS_COLORS[status];
  return (
    <span
      className="badge"
      style={{ color: darkPalette[text], background: darkPalette[surface] }}
    >
      <Glyph name={STATUS_ICONS[status]} /> {statusText}
    </span>
  );
}
