import '../global.css';
import './browser/preview.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { notifyManager } from '@tanstack/react-query';
import canvasKitUri from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './browser/createBrowserServices';
import { applyFontScale } from './browser/fontScale';
import { enableKeyboardScrolling } from './browser/keyboardScrolling';
import { PreviewFrame } from './browser/PreviewFrame';
import { STALL_QUERIES_EVENT } from './previewEvents';

const MIN_FRAMED_WIDTH_PX = 1000;

/** Removes `scenario` from the address, so that a reload keeps the stored data. */
function consumeQueryParameters(): URLSearchParams {
  const parameters = new URLSearchParams(window.location.search);
  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  url.searchParams.delete('entries');
  window.history.replaceState(null, '', url);
  return parameters;
}

async function startApp(parameters: URLSearchParams): Promise<void> {
  const [services] = await Promise.all([
    createBrowserServices(parameters),
    LoadSkiaWeb({ locateFile: () => canvasKitUri }),
  ]);
  window.addEventListener(STALL_QUERIES_EVENT, () => notifyManager.setScheduler(() => {}));
  enableKeyboardScrolling();
  const fontScale = Number(parameters.get('fontScale'));
  if (fontScale > 0) applyFontScale(fontScale);
  // Skia reads the CanvasKit global on import, so the app is loaded only now.
  const { registerApp } = await import('./browser/registerApp');
  registerApp(services);
}

function showStartupError(error: unknown): void {
  document.body.textContent = `The preview could not start. ${String(error)}`;
  console.error(error);
}

const parameters = consumeQueryParameters();
if (window.self === window.top && window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
  registerRootComponent(() => <PreviewFrame parameters={parameters} />);
} else {
  startApp(parameters).catch(showStartupError);
}
