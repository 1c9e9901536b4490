import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Inferred from the screens that `MainStack` registers. */
export type MainStackParams = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export function useAppNavigation(): NativeStackNavigationProp<MainStackParams> {
  return useNavigation<NativeStackNavigationProp<MainStackParams>>();
}
