import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';
import { ActionButton } from '../../../src/components/controls/ActionButton';
import { BottomSheet } from '../../../src/components/overlays/BottomSheet';
import type { DatePickerProps } from '../../../src/services/NativeViews';
import { usePalette } from '../../../src/theme/ThemeContext';

export function BrowserDatePicker({
  title,
  mode,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const palette = usePalette();
  const formatInput = (timestamp: number): string =>
    dayjs(timestamp).format(
      mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm',
    );
  const [text, setText] = useState(formatInput(value));
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <BottomSheet
        title={title}
        onClose={onCancel}
        footer={
          <ActionButton
            label="Done"
            isDisabled={!text}
            onPress={() => onConfirm(dayjs(text).valueOf())}
          />
        }
      >
        <input
          aria-label={title}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          value={text}
          min={minimum && formatInput(minimum)}
          max={maximum && formatInput(maximum)}
          onChange={(event) => setText(event.target.value)}
          style={{
            padding: 14,
            border: `1px solid ${palette.cardBorder}`,
            borderRadius: 12,
            background: 'none',
            colorScheme: palette.isDark ? 'dark' : 'light',
            font: '16px system-ui',
          }}
        />
      </BottomSheet>
    </Modal>
  );
}
