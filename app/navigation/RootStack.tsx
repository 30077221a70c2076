import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { MainTabs } from '@/app/navigation/MainTabs';
import { ROUTES } from '@/app/navigation/routes';
import { RecoveryBoundary } from '@/app/startup/RecoveryBoundary';
import { useTheme } from '@/context/ThemeContext';
import type { RootStackParams } from '@/types/navigation';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const { isMotionReduced } = useTheme();
  // A native modal presentation would cover the toast on iOS, so modals differ only in animation.
  const modalOptions = { animation: isMotionReduced ? 'none' : 'slide_from_bottom' } as const;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      screenLayout={({ route, navigation, children }) => (
        <RecoveryBoundary onGoBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </RecoveryBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      {ROUTES.map(({ name, component, isModal }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={isModal ? modalOptions : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
