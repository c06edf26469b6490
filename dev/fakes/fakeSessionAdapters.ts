import type { BiometricResult, Biometrics } from '@/device/biometrics';
import type { NativeControls } from '@/device/nativeControls';
import type { ScreenPrivacy } from '@/device/screenPrivacy';

interface FakeBiometrics extends Biometrics {
  hasEnrollment: boolean;
  /** The results of the next prompts. When it is empty, a prompt succeeds. */
  results: BiometricResult[];
  promptCount: number;
}

interface FakeScreenPrivacy extends ScreenPrivacy {
  isAppSwitcherProtected: boolean;
}

interface FakeNativeControls extends NativeControls {
  appearance: string;
}

export interface FakeSessionAdapters {
  biometrics: FakeBiometrics;
  nativeControls: FakeNativeControls;
  screenPrivacy: FakeScreenPrivacy;
}

export function createFakeSessionAdapters(): FakeSessionAdapters {
  const biometrics: FakeBiometrics = {
    hasEnrollment: true,
    results: [],
    promptCount: 0,
    isEnrolled: async () => biometrics.hasEnrollment,
    async authenticate() {
      if (!biometrics.hasEnrollment) return 'unavailable';
      biometrics.promptCount += 1;
      return biometrics.results.shift() ?? 'success';
    },
  };
  const screenPrivacy: FakeScreenPrivacy = {
    isAppSwitcherProtected: false,
    async protectAppSwitcher() {
      screenPrivacy.isAppSwitcherProtected = true;
    },
  };
  const nativeControls: FakeNativeControls = {
    appearance: 'system',
    dismissActionSheet: () => undefined,
    setAppearance(appearance) {
      nativeControls.appearance = appearance;
    },
  };
  return { biometrics, nativeControls, screenPrivacy };
}
