export function createFakeDocuments() {
  return {
    printing: { createPdf: jest.fn(async () => 'file:///cache/Print/report.pdf') },
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
  };
}
