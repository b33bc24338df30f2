export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
  startTimer: (callback: () => void, delayMs: number) => void;
}

export interface Haptics {
  playSuccess: () => void;
  playError: () => void;
}

/** Each method returns its unsubscribe function. */
export interface SystemEvents {
  subscribeToForeground: (listener: () => void) => () => void;
  /** While subscribed, `listener` consumes the Android back button. */
  subscribeToBackPress: (listener: () => void) => () => void;
}

/** The position is used when present; otherwise the address. */
export interface Destination {
  lat: number | null;
  lon: number | null;
  address: string;
}

export interface ExternalApps {
  openSystemSettings: () => Promise<void>;
  openDirections: (destination: Destination) => Promise<void>;
  /** `digits` holds only digits, after an optional plus sign. Rejects when no call can be made. */
  openDialer: (digits: string) => Promise<void>;
  /** Resolves alike whether the user shared or cancelled. */
  shareText: (text: string) => Promise<void>;
  /** `path` is in the file store. Resolves alike whether the user shared or cancelled. */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
