import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const OUTCOMES = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

/** The device's passcode counts too, since crews wear masks and gloves. */
export const biometrics = {
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return result.success ? 'ok' : (OUTCOMES[result.error] ?? 'failed');
  },
};
