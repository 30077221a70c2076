import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { ShortcutGrid } from '@/components/ShortcutGrid';
import { MENU_ENTRIES } from '@/constants/menu';
import { FEATURE_NAMES } from '@/constants/strings/common';

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const shortcuts = MENU_ENTRIES.map(({ route, icon, label }) => ({
    icon,
    label,
    onPress: () => {
      onClose();
      navigation.navigate(route);
    },
  }));
  return (
    <Sheet title={FEATURE_NAMES.menu} onClose={onClose}>
      <ShortcutGrid shortcuts={shortcuts} />
    </Sheet>
  );
}
