import Papa from 'papaparse';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern does not match a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/**
 * Returns the text of a CSV file. `columns` maps each heading to a function of a record. Where the
 * decimal separator is a comma, spreadsheets expect a semicolon between cells.
 */
export function buildCsv(columns, records, decimalSeparator) {
  const formatCell = (value) =>
    typeof value === 'number' ? String(value).replace('.', decimalSeparator) : value;
  const rows = records.map((record) =>
    Object.values(columns).map((getValue) => formatCell(getValue(record))),
  );
  const text = Papa.unparse([Object.keys(columns), ...rows], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + text;
}
