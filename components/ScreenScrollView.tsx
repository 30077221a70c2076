import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_CONTENT } from '@/constants/layout';

/** The scrolling body of a screen, with the standard margins and gap. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      // A native scroll view takes keyboard focus by default; a browser's needs a tab index.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
