import { createStore } from 'zustand/vanilla';

/** Choices that belong to the device, because they apply before anyone signs in. */
export const openPreferencesStore = async ({ deviceStorage }) => {
  const saved = await deviceStorage.get('preferences');
  const store = createStore(() => ({
    language: 'system',
    theme: 'system',
    ...saved,
  }));

  const choose = async choices => {
    await deviceStorage.set('preferences', { ...store.getState(), ...choices });
    store.setState(choices);
  };

  return { ...store, choose };
};
