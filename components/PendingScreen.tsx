import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';

interface PendingScreenProps extends ScreenHeaderProps {
  /** Whether the row that the screen shows has been deleted, which closes the screen. */
  isDeleted?: boolean;
}

/** The frame of a screen that has no row to show. */
export function PendingScreen({
  isDeleted = false,
  ...headerProps
}: PendingScreenProps): ReactElement {
  const navigation = useNavigation();

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return <Screen {...headerProps}>{!isDeleted && <LoadingIndicator />}</Screen>;
}
