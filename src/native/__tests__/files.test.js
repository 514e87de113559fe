// Runs the library's JavaScript over the in-memory native module that it ships for Jest.
import { Directory, File } from 'expo-file-system';

import { files } from '../files';

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
const pickFile = jest.spyOn(File, 'pickFileAsync');
const REQUEST = { fileName: 'export.json', mimeType: 'application/json', text: '{"name":"Zoë"}' };

function createDirectory(uri) {
  const directory = new Directory(uri);
  directory.create({ intermediates: true, overwrite: true });
  return directory;
}

describe('saveTextFile', () => {
  let directory;

  beforeEach(() => {
    directory = createDirectory('file:///backups/');
    pickDirectory.mockResolvedValue(directory);
  });

  afterEach(() => directory.delete());

  it('writes into the chosen directory', async () => {
    await files.saveTextFile(REQUEST);

    await expect(new File(directory, 'export.json').text()).resolves.toBe('{"name":"Zoë"}');
  });

  it('reads back from the file rather than from memory', async () => {
    const savedFile = await files.saveTextFile(REQUEST);

    new File(directory, 'export.json').write('changed');

    await expect(savedFile.readText()).resolves.toBe('changed');
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'resolves with null for %s',
    async (code) => {
      pickDirectory.mockRejectedValue(Object.assign(new Error(), { code }));

      await expect(files.saveTextFile(REQUEST)).resolves.toBeNull();
    },
  );

  it('rejects with any other picker error', async () => {
    pickDirectory.mockRejectedValue(new Error('No activity'));

    await expect(files.saveTextFile(REQUEST)).rejects.toThrow('No activity');
  });

  it('leaves no file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(files.saveTextFile(REQUEST)).rejects.toThrow('No space');
    expect(directory.list()).toEqual([]);
  });

  it('keeps an existing file of the same name', async () => {
    const firstFile = await files.saveTextFile(REQUEST);

    await expect(files.saveTextFile({ ...REQUEST, text: '{}' })).rejects.toThrow('already exists');
    await expect(firstFile.readText()).resolves.toBe('{"name":"Zoë"}');
  });
});

describe('pickFile', () => {
  function preparePickedFile(directoryUri) {
    const file = createDirectory(directoryUri).createFile('picked.json', 'application/json');
    file.write('Zoë');
    pickFile.mockResolvedValue({ canceled: false, result: file });
    return file;
  }

  it('gives the size in bytes and the text', async () => {
    preparePickedFile('file:///downloads/');

    const pickedFile = await files.pickFile();

    expect([pickedFile.byteCount, await pickedFile.readText()]).toEqual([4, 'Zoë']);
  });

  it('resolves with null when the picker is cancelled', async () => {
    pickFile.mockResolvedValue({ canceled: true, result: null });

    await expect(files.pickFile()).resolves.toBeNull();
  });

  it.each([
    ['deletes the copy that iOS made', 'file:///app/tmp/app.yarrow-Inbox/', false],
    ['keeps the user’s own file', 'file:///documents/', true],
  ])('%s on release', async (_description, directoryUri, expectedExists) => {
    const file = preparePickedFile(directoryUri);

    (await files.pickFile()).release();

    expect(file.exists).toBe(expectedExists);
  });
});
