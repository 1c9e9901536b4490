import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/ThemeContext';
import { ActionButton } from '../controls/ActionButton';
import { layoutStyles } from '../layout/layoutStyles';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyListMessage } from './EmptyListMessage';

interface FatalErrorViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app, so it must not depend on navigation. */
export function FatalErrorView({
  title,
  message,
  onRetry,
}: FatalErrorViewProps): ReactElement {
  const palette = usePalette();
  return (
    <SafeAreaView
      style={[
        layoutStyles.fill,
        { backgroundColor: palette.screenGradient[0] },
      ]}
    >
      <ScrollContent>
        <EmptyListMessage icon="alert-outline" title={title} message={message}>
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyListMessage>
      </ScrollContent>
    </SafeAreaView>
  );
}
