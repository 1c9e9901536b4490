import type { PropsWithChildren, ReactElement } from 'react';
import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layoutStyles';

/** The scrolling body of a screen, with the standard margins and spacing. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <FormScrollView
      contentContainerStyle={[layoutStyles.screenContent, layoutStyles.stack]}
    >
      {children}
    </FormScrollView>
  );
}
