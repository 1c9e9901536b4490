import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { layoutStyles } from './layoutStyles';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling body of a screen, with the standard margins and spacing. */
export function ScrollContent({
  ref,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.screenContent, layoutStyles.stack]}
    >
      {children}
    </ScrollView>
  );
}
