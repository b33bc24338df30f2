import type { Clock, Destination, ExternalApps, SystemEvents } from '@/services/system';
import { createListenerSet } from './listenerSet';

export interface FakeClock extends Clock {
  setTime: (isoInstant: string) => void;
}

/** The time changes only through `setTime`, and a timer fires synchronously. */
export function createFakeClock(isoInstant: string): FakeClock {
  let time = Date.parse(isoInstant);
  return {
    getTime: () => time,
    startTimer: (callback) => callback(),
    setTime(nextInstant) {
      time = Date.parse(nextInstant);
    },
  };
}

export interface FakeSystemEvents extends SystemEvents {
  emitForeground: () => void;
  emitBackPress: () => void;
}

export function createFakeSystemEvents(): FakeSystemEvents {
  const foregroundListeners = createListenerSet();
  const backPressListeners = createListenerSet();
  return {
    subscribeToForeground: foregroundListeners.subscribe,
    subscribeToBackPress: backPressListeners.subscribe,
    emitForeground: foregroundListeners.emit,
    emitBackPress: backPressListeners.emit,
  };
}

export interface FakeExternalApps extends ExternalApps {
  settingsOpenCount: number;
  destinations: Destination[];
  dialedNumbers: string[];
  sharedTexts: string[];
  sharedFiles: { path: string; mimeType: string }[];
}

export function createFakeExternalApps(): FakeExternalApps {
  const apps: FakeExternalApps = {
    settingsOpenCount: 0,
    destinations: [],
    dialedNumbers: [],
    sharedTexts: [],
    sharedFiles: [],
    async openSystemSettings() {
      apps.settingsOpenCount += 1;
    },
    async openDirections(destination) {
      apps.destinations.push(destination);
    },
    async openDialer(digits) {
      apps.dialedNumbers.push(digits);
    },
    async shareText(text) {
      apps.sharedTexts.push(text);
    },
    async shareFile(path, mimeType) {
      apps.sharedFiles.push({ path, mimeType });
    },
  };
  return apps;
}
