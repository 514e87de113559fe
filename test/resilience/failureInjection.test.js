import { getSettings } from '../../src/db/settingsRepository';
import { createHouseholdApp, WRITE_COMMANDS } from './writeCommands';

async function readState({ database, services, readRecords }) {
  // Ends any reminder sync, which would otherwise receive the next injected failure.
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...(await readRecords()),
    dailyDoseCounts: await database.getAllAsync('SELECT * FROM dailyDoseCounts'),
    settings: await getSettings(database),
    photoUris: await services.photoStorage.listFileUris(),
  };
}

async function createScenario(prepareCommand) {
  const app = await createHouseholdApp();
  const runCommand = await prepareCommand(app);
  return { app, runCommand, initialState: await readState(app) };
}

/** Counts a command's statements through its COMMIT, or through its last write if it has none. */
async function countStatements(prepareCommand) {
  const { app, runCommand } = await createScenario(prepareCommand);
  const { statements } = app.database;
  statements.length = 0;
  await runCommand();
  const lastIndex = statements.includes('COMMIT')
    ? statements.lastIndexOf('COMMIT')
    : statements.findLastIndex((sql) => !/^\s*SELECT/.test(sql));
  return lastIndex + 1;
}

it.each(Object.entries(WRITE_COMMANDS))(
  '%s changes nothing and says so when any one statement fails, and can be retried',
  async (_description, prepareCommand) => {
    const statementCount = await countStatements(prepareCommand);
    const { app, runCommand, initialState } = await createScenario(prepareCommand);

    expect(statementCount).toBeGreaterThan(0);
    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      app.database.failAtStatement(statementIndex);

      await expect(runCommand()).rejects.toMatchObject({
        message: expect.stringContaining('Injected failure'),
        userMessage: expect.stringMatching(/^Couldn’t /),
      });
      expect(await readState(app)).toEqual(initialState);
    }

    await runCommand();
    expect(await readState(app)).not.toEqual(initialState);
  },
);

describe('photo files', () => {
  it('stay as they were when the second of two cannot be copied', async () => {
    const { app, runCommand, initialState } = await createScenario(
      WRITE_COMMANDS['adding a medicine with photos'],
    );
    const { savePhoto } = app.services.photoStorage;
    savePhoto
      .mockImplementationOnce(savePhoto.getMockImplementation())
      .mockRejectedValueOnce(new Error('No space left on device'));

    await expect(runCommand()).rejects.toMatchObject({
      userMessage: 'Couldn’t save this medicine. Nothing was changed.',
    });
    expect(await readState(app)).toEqual(initialState);
  });

  it('that cannot be removed do not make a committed deletion report a failure', async () => {
    const { app, runCommand } = await createScenario(WRITE_COMMANDS['deleting a medicine']);
    app.services.photoStorage.deletePhoto.mockRejectedValue(new Error('File is locked'));

    await runCommand();

    expect((await app.readRecords()).medicines).toEqual([]);
  });
});

describe('the cleanup after an erase', () => {
  const error = new Error('File is locked');

  it.each([
    ['reading the photo rows', ({ database }) => database.failAtMatch(/SELECT .* medicinePhotos/)],
    [
      'deleting a photo',
      ({ services }) => services.photoStorage.deletePhoto.mockRejectedValue(error),
    ],
    ['clearing the cache', ({ services }) => services.cache.clearAll.mockRejectedValue(error)],
    ['compacting the database', ({ database }) => database.failAtMatch(/VACUUM/)],
  ])('says that traces may remain when %s fails', async (_description, injectFailure) => {
    const { app, runCommand } = await createScenario(WRITE_COMMANDS['erasing all data']);
    injectFailure(app);

    await expect(runCommand()).rejects.toMatchObject({
      userMessage: expect.stringContaining('Your records were erased, but traces may remain'),
    });
    expect(Object.values(await app.readRecords()).flat()).toEqual([]);
  });

  it('leaves no reminder when it fails', async () => {
    const { app, runCommand } = await createScenario(WRITE_COMMANDS['erasing all data']);
    app.database.failAtMatch(/VACUUM/);

    await expect(runCommand()).rejects.toBeDefined();
    await jest.advanceTimersByTimeAsync(0);

    expect(await app.services.notifications.listTriggers()).toHaveLength(0);
  });
});
