import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/app/App';
import type { Services } from '@/services/services';

/** Starts the app. The splash screen stays until the first screen or an error screen is ready. */
export function registerApp(services: Services): void {
  SplashScreen.preventAutoHideAsync().catch(console.error);
  registerRootComponent(() => <App services={services} />);
}
