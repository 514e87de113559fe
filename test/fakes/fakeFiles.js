/** Holds one file: pickFile returns what saveTextFile last wrote, or null like a cancelled picker. */
export function createFakeFiles() {
  let fileHandle = null;
  return {
    saveTextFile: jest.fn(async ({ text }) => {
      fileHandle = {
        byteCount: Buffer.byteLength(text),
        readText: async () => text,
        release: jest.fn(),
      };
      return fileHandle;
    }),
    pickFile: jest.fn(async () => fileHandle),
  };
}
