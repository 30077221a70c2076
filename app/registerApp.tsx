import { QueryClient } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/app/App';
import type { Services } from '@/services/services';

/** Starts the app. The splash screen stays until the first screen or an error screen is ready. */
export function registerApp(services: Services): void {
  SplashScreen.preventAutoHideAsync().catch(console.error);
  // Android remounts the root when it recreates the activity, as on a system font size change. This
  // cache keeps the open database: reopening it would share a native handle that expo-sqlite
  // destroys when the first JavaScript object is garbage-collected.
  const queryClient = new QueryClient();
  registerRootComponent(() => <App services={services} queryClient={queryClient} />);
}
