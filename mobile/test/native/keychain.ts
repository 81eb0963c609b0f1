export const keychain = new Map<string, string>();

/** The native half of expo-secure-store. */
export const nativeSecureStore = {
  getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
};
