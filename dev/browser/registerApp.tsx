import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app/AppRoot';
import type { AppServices } from '@/services/appServices';

/** A module of its own, because Metro serves a dynamic import only from inside dev/. */
export function registerApp(services: AppServices): void {
  registerRootComponent(() => <AppRoot services={services} />);
}
