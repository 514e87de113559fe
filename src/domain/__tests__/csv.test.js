import Papa from 'papaparse';

import { buildCsv } from '../csv';

const COLUMNS = { Amount: (record) => record.amount, Note: (record) => record.note };

function readNoteCell(note) {
  return Papa.parse(buildCsv(COLUMNS, [{ amount: 1, note }], '.'), { delimiter: ',' }).data[1][1];
}

it('starts with a byte order mark and the headings', () => {
  expect(buildCsv(COLUMNS, [{ amount: 0.5, note: null }], '.')).toBe('\uFEFFAmount,Note\r\n0.5,');
});

it('separates cells with semicolons when the decimal separator is a comma', () => {
  expect(buildCsv(COLUMNS, [{ amount: 0.5, note: 'a.b' }], ',')).toBe(
    '\uFEFFAmount;Note\r\n0,5;a.b',
  );
});

it.each(['Céphalée 頭痛', 'a, "b"; c', 'two\nlines'])('keeps the text %j', (note) => {
  expect(readNoteCell(note)).toBe(note);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'prefixes the formula %j with an apostrophe',
  (note) => {
    expect(readNoteCell(note)).toBe(`'${note}`);
  },
);
