import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { type FlatListProps, StyleSheet, View } from 'react-native';

import { SheetFrame, type SheetProps, useSheetContentStyle } from '@/components/SheetFrame';
import { SheetHeader } from '@/components/SheetHeader';

/** Fills a tablet's screen, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 18;

type ListSheetProps<Item> = SheetProps &
  Pick<FlatListProps<Item>, 'role' | 'data' | 'keyExtractor' | 'renderItem'>;

/** A `Sheet` with a virtualized list. `children` are placed between the title and the rows. */
export function ListSheet<Item>({
  title,
  role,
  onClose,
  children,
  ...listProps
}: PropsWithChildren<ListSheetProps<Item>>): ReactElement {
  const contentStyle = useSheetContentStyle();
  return (
    <SheetFrame title={title} onClose={onClose}>
      {/* On Android a role on the list would replace its ScrollView class for TalkBack. */}
      <View role={role} aria-label={title} style={styles.group}>
        <BottomSheetFlatList
          {...listProps}
          testID="sheet-list"
          initialNumToRender={INITIAL_ROW_COUNT}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <>
              <SheetHeader title={title} onClose={onClose} />
              {children}
            </>
          }
        />
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1 },
});
