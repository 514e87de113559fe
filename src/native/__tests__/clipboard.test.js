// Runs the library's JavaScript over a native module that behaves as its Java and Objective-C do.
import { TurboModuleRegistry } from 'react-native';

const MAX_LENGTH = 100;

function loadClipboard() {
  let storedText = '';
  const nativeModule = {
    getString: async () => storedText,
    // Android catches the exception of a failed write, and the method returns nothing.
    setString(text) {
      storedText = text.length > MAX_LENGTH ? storedText : text;
    },
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule);
  return jest.requireActual('../clipboard').clipboard;
}

const clipboard = loadClipboard();

it('reads back the text that it wrote', async () => {
  await clipboard.writeText('{"name":"Zoë"}');

  await expect(clipboard.readText()).resolves.toBe('{"name":"Zoë"}');
});

it('reads the previous text after a write that the system dropped', async () => {
  await clipboard.writeText('previous');

  await clipboard.writeText('x'.repeat(MAX_LENGTH + 1));

  await expect(clipboard.readText()).resolves.toBe('previous');
});
