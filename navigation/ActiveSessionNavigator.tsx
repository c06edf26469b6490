import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { ReactElement } from 'react';

import { PrivacyCover } from '@/components/auth/PrivacyCover';
import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { ToastProvider } from '@/components/ui/Toast';
import { useBiometricMirror } from '@/hooks/auth/useBiometricMirror';
import { EnableBiometricsScreen } from '@/screens/auth/EnableBiometricsScreen';

import { MainNavigator } from './MainNavigator';

/** Holds the toasts and action sheets too, so that none stays above the lock screen. */
export function ActiveSessionNavigator({
  isBiometricOfferOpen,
}: {
  isBiometricOfferOpen: boolean;
}): ReactElement {
  useBiometricMirror();
  return (
    <>
      <ActionSheetProvider>
        <ToastProvider>
          {isBiometricOfferOpen ? <EnableBiometricsScreen /> : <MainNavigator />}
        </ToastProvider>
      </ActionSheetProvider>
      {!isBiometricOfferOpen && <ReminderScheduler />}
      <PrivacyCover />
    </>
  );
}
