import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '../AppText';

interface FieldErrorProps {
  /** A line break separates the error from its explanation. */
  message: string | undefined;
  isCentered?: boolean;
}

export function FieldError({ message, isCentered = false }: FieldErrorProps): ReactNode {
  // Neither platform announces the alert role by itself.
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" className="px-2 pt-1.5">
      {message.split('\n').map((line, index) => (
        <AppText
          key={line}
          variant={index === 0 ? 'label' : 'caption'}
          color="danger"
          className={isCentered ? 'text-center' : ''}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}
