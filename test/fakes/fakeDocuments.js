export function createFakeDocuments() {
  return {
    printing: { createPdf: jest.fn(async () => 'file:///cache/Print/report.pdf') },
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
  };
}

/** Returns the body text of the last printed document, with each run of tags as one space. */
export function getPrintedText({ printing }) {
  const [{ html }] = printing.createPdf.mock.lastCall;
  return html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}
