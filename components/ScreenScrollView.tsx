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
      // Lets a hardware keyboard scroll content that has no control of its own.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
