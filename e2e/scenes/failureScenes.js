// These scenes alter the messages that expo-sqlite sends to its worker.
import { openTab, pressButton, waitForText } from '../support/actions';

function rejectStatements() {
  Worker.prototype.postMessage = () => {
    throw new Error('database or disk is full');
  };
}

function dropStatements() {
  Worker.prototype.postMessage = () => {};
}

function reportLaterSchemaVersion() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (message.data.source === 'PRAGMA user_version') {
      message.data.source = 'SELECT 99 AS user_version';
    }
    postMessage.call(this, message);
  };
}

function createStartupScene(name, initScript, expectedText) {
  return {
    name,
    async prepare(page) {
      await page.addInitScript(initScript);
      await page.reload();
      await waitForText(page, expectedText);
    },
  };
}

function createRunningScene(name, injectFault, triggerFault) {
  return {
    name,
    sample: 'household',
    async prepare(page) {
      await waitForText(page, 'Back up now');
      await page.evaluate(injectFault);
      await triggerFault(page);
    },
  };
}

export const failureScenes = [
  createStartupScene('failure-database', rejectStatements, 'Couldn’t open your records'),
  createStartupScene('failure-schema-version', reportLaterSchemaVersion, 'Update Yarrow'),
  createRunningScene('failure-slow-read', dropStatements, async (page) => {
    await openTab(page, 'Stats');
    await page.getByRole('progressbar').waitFor();
  }),
  createRunningScene('failure-read', rejectStatements, async (page) => {
    await openTab(page, 'Cabinet');
    await waitForText(page, 'Couldn’t load this');
  }),
  createRunningScene('failure-write', rejectStatements, async (page) => {
    await pressButton(page, 'Dismiss');
    await waitForText(page, 'Nothing was changed');
  }),
  createRunningScene(
    'failure-render',
    () => delete globalThis.devServices.DateTimeInput,
    async (page) => {
      await pressButton(page, 'Options for Ramipril 5 mg at 08:00');
      await waitForText(page, 'Something went wrong');
    },
  ),
];
