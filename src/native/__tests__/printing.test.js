import { readFileSync } from 'node:fs';
import path from 'node:path';

import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printing } from '../printing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const DOCUMENT = { html: '<p>Report</p>', pageLayout: { width: 595, height: 842, margin: 40 } };

/** Lists the fields of the platform's native options record, which drops any other option. */
function listNativeOptionNames() {
  const sourcePath = Platform.select({
    ios: 'ios/PrintOptions.swift',
    android: 'android/src/main/java/expo/modules/print/PrintOptions.kt',
  });
  const packageDirectory = path.dirname(require.resolve('expo-print/package.json'));
  const source = readFileSync(path.join(packageDirectory, sourcePath), 'utf8');
  return [...source.matchAll(/@Field\s+var (\w+)/g)].map(([, name]) => name);
}

it('resolves with the URI of the PDF', async () => {
  await expect(printing.createPdf(DOCUMENT)).resolves.toBe('file:///cache/Print/1.pdf');
});

it('passes the page layout in options that the native module declares', async () => {
  await printing.createPdf(DOCUMENT);

  const [options] = printToFileAsync.mock.lastCall;
  const nativeOptions = Object.fromEntries(
    listNativeOptionNames().map((name) => [name, options[name]]),
  );
  expect(nativeOptions).toEqual({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { textZoom: 100 },
    }),
  });
});
