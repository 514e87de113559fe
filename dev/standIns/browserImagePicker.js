import { imagePicker } from '../../src/native/imagePicker';

/** The real adapter, with permissions that the panel can deny. */
export function createBrowserImagePicker() {
  const deniedSources = new Set();
  return {
    ...imagePicker,
    listDeniedSources: async () => [...deniedSources],
    setSourceAllowed(source, isAllowed) {
      if (isAllowed) {
        deniedSources.delete(source);
      } else {
        deniedSources.add(source);
      }
    },
  };
}
