export const newStores = () => ({
  plain: new Map<string, string>(),
  secure: new Map<string, { value: string; keychainAccessible: unknown }>(),
});
export const stores = newStores();

const answer = (done, ...result) => setImmediate(() => done(null, ...result));

/** Rows come back in no promised order. */
export const RNCAsyncStorage = {
  getAllKeys: (done) => answer(done, [...stores.plain.keys()].reverse()),
  multiGet: (keys: string[], done) =>
    answer(
      done,
      keys.map((key) => [key, stores.plain.get(key) ?? null]),
    ),
  multiSet(pairs: [string, string][], done) {
    for (const [key, value] of pairs) stores.plain.set(key, value);
    answer(done);
  },
  multiRemove(keys: string[], done) {
    for (const key of keys) stores.plain.delete(key);
    answer(done);
  },
};

export const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, on this device only",
  getValueWithKeyAsync: async (key: string) => stores.secure.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options) =>
    void stores.secure.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key: string) => void stores.secure.delete(key),
};
