import '../global.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUri from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './browser/createBrowserServices';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([
    createBrowserServices(new URLSearchParams(window.location.search)),
    LoadSkiaWeb({ locateFile: () => canvasKitUri }),
  ]);
  // Skia reads the CanvasKit global on import, so the app is loaded only now.
  const { AppRoot } = await import('@/app/AppRoot');
  registerRootComponent(() => <AppRoot services={services} />);
}

void startPreview();
