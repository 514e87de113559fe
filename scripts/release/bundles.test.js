// Checks the output of `npm run build`.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// Strings from the preview entry, the sample household, a stand-in and the test database.
const DEVELOPMENT_STRINGS = ['devServices', 'Atorvastatin', 'setSourceAllowed', 'Injected failure'];

const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const bundle = fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));

    it('is Hermes bytecode', () => {
      assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    it('contains nothing from dev/ or test/', () => {
      assert.deepEqual(
        DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
        [],
      );
    });
  });
}
