import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { DatePickerProps } from '../../services/NativeViews';
import { usePalette } from '../../theme/ThemeContext';

function getDateLimits({ minimum, maximum }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, mode, value, onConfirm, onCancel } = props;
  const palette = usePalette();
  const [date, setDate] = useState(new Date(value));
  // A small screen has no space for the picker above the keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <BottomSheet
        title={title}
        onClose={onCancel}
        footer={
          <ActionButton
            label="Done"
            onPress={() => onConfirm(date.getTime())}
          />
        }
      >
        <DateTimePicker
          {...getDateLimits(props)}
          mode={mode}
          display="spinner"
          themeVariant={palette.isDark ? 'dark' : 'light'}
          value={date}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.picker}
        />
      </BottomSheet>
    </Modal>
  );
}

/** Android has no combined dialog, so `datetime` asks for the date, then the time. */
function openAndroidDialog(
  props: DatePickerProps,
  step: 'date' | 'time',
  value: Date,
): void {
  DateTimePickerAndroid.open({
    ...getDateLimits(props),
    mode: step,
    value,
    onDismiss: props.onCancel,
    onError: props.onCancel,
    onValueChange(_event, selectedDate) {
      if (props.mode === 'datetime' && step === 'date') {
        openAndroidDialog(props, 'time', selectedDate);
      } else {
        props.onConfirm(selectedDate.getTime());
      }
    },
  });
}

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    openAndroidDialog(props, 'date', new Date(props.value)),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
