import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SheetFrame, type SheetProps, useSheetContentStyle } from '@/components/SheetFrame';
import { SheetHeader } from '@/components/SheetHeader';

/** A modal bottom sheet, sized to its scrolling content. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>): ReactElement {
  const contentStyle = useSheetContentStyle();
  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetScrollView>
        <View style={contentStyle}>
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
