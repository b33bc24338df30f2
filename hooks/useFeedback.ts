import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { useAppServices } from '@/context/AppContextProvider';
import { describeErrorCause } from '@/utils/errors';

const SUCCESS_DURATION_MS = 1_800;
const NOTICE_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 6_000;
const LINK_DURATION_MS = 10_000;

interface Feedback {
  showSuccess: (message: string) => void;
  showError: (message: string, description?: string) => void;
  showNotice: (message: string, description: string) => void;
  /** Shows a notice that calls `onPress` when it is pressed. */
  showLink: (message: string, description: string, onPress: () => void) => void;
  /** Reports a thrown error with its cause. */
  showFailure: (error: unknown) => void;
  /** Starts `action` from an event handler and reports its rejection. */
  runAction: (action: () => Promise<unknown>) => void;
}

/** Each message is a flash message and an announcement. A success or error adds a haptic. */
export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { haptics } = useAppServices();

  return useMemo(() => {
    function showSuccess(message: string): void {
      haptics.playSuccess();
      showMessage({ type: 'success', message, duration: SUCCESS_DURATION_MS });
      AccessibilityInfo.announceForAccessibility(message);
    }

    function showError(message: string, description = ''): void {
      haptics.playError();
      showMessage({ type: 'danger', message, description, duration: ERROR_DURATION_MS });
      AccessibilityInfo.announceForAccessibility(`${message}. ${description}`);
    }

    function showNotice(message: string, description: string): void {
      showMessage({ type: 'default', message, description, duration: NOTICE_DURATION_MS });
      AccessibilityInfo.announceForAccessibility(`${message}. ${description}`);
    }

    function showLink(message: string, description: string, onPress: () => void): void {
      showMessage({ type: 'info', message, description, onPress, duration: LINK_DURATION_MS });
      AccessibilityInfo.announceForAccessibility(`${message}. ${description}`);
    }

    function showFailure(error: unknown): void {
      showError(t('errors.actionFailed'), describeErrorCause(error, t));
    }

    return {
      showSuccess,
      showError,
      showNotice,
      showLink,
      showFailure,
      runAction: (action) => void action().catch(showFailure),
    };
  }, [haptics, t]);
}
