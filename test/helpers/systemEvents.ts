import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

function emitEvent(name: string, payload = {}) {
  return act(async () => DeviceEventEmitter.emit(name, payload));
}

export function pressHardwareBack() {
  return emitEvent('hardwareBackPress');
}

export function showKeyboard(height: number) {
  return emitEvent('keyboardDidShow', { endCoordinates: { height } });
}

export function hideKeyboard() {
  return emitEvent('keyboardDidHide');
}
