import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { SheetProps } from '@/components/SheetFrame';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';

export function SheetHeader({ title, onClose }: SheetProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" maxScale={MAX_BAR_TEXT_SCALE} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={COMMON_STRINGS.close} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
});
