import currencyData from 'cldr-core/supplemental/currencyData.json';
import type { DeviceLocale } from '@/domain/settings/settings';
import type { FileStore } from '@/services/fileStore';
import type { Clock, ExternalApps, SystemEvents } from '@/services/system';
import { readPrintedHtml } from './readPrintedHtml';

type CurrencyPeriods = Partial<Record<string, { _from?: string; _to?: string; _tender?: string }>>;

function findRegionCurrency(regionCode: string): string | null {
  const regions: Record<string, CurrencyPeriods[]> = currencyData.supplemental.currencyData.region;
  const currentEntry = regions[regionCode]
    ?.flatMap((periods) => Object.entries(periods))
    .find(([, period]) => !period?._to && period?._tender !== 'false');
  return currentEntry?.[0] ?? null;
}

export function getBrowserLocale(): DeviceLocale {
  // Chromium reports `en-US@posix` on a system without a locale.
  const languageTag = navigator.language.replace(/@.*/, '');
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? null;
  return { languageTag, regionCode, currencyCode: regionCode && findRegionCurrency(regionCode) };
}

/** The clock runs on from `startInstant`, an ISO 8601 instant; null is the real time. */
export function createBrowserClock(startInstant: string | null): Clock {
  const offsetMs = startInstant === null ? 0 : Date.parse(startInstant) - Date.now();
  if (Number.isNaN(offsetMs)) throw new Error(`Not an ISO 8601 instant: ${startInstant}`);
  return {
    getTime: () => Date.now() + offsetMs,
    startTimer: (callback, delayMs) => setTimeout(callback, delayMs),
  };
}

let backPressListeners: (() => void)[] = [];

// The Escape key stands in for Android's back button, which reaches only the newest listener.
document.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') backPressListeners.at(-1)?.();
});

export const browserSystemEvents: SystemEvents = {
  subscribeToForeground(listener) {
    function handleVisibilityChange(): void {
      if (document.visibilityState === 'visible') listener();
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
  subscribeToBackPress(listener) {
    backPressListeners.push(listener);
    return () => {
      backPressListeners = backPressListeners.filter((candidate) => candidate !== listener);
    };
  },
};

export function createBrowserExternalApps(fileStore: FileStore): ExternalApps {
  return {
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    openDirections: async ({ address }) =>
      window.alert(`On a phone, this opens directions to ${address}.`),
    openDialer: async (digits) => window.alert(`On a phone, this calls ${digits}.`),
    shareText: async (text) => window.alert(`On a phone, this shares:\n\n${text}`),
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileStore.getUri(path);
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      const isHtml = (await readPrintedHtml(link.href)) !== null;
      link.download = isHtml ? fileName.replace(/\.pdf$/, '.html') : fileName;
      link.click();
    },
  };
}
