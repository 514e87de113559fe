// iOS prints with WebKit, which neither repeats a table header nor keeps a table row or a heading
// with its content. It does keep a block on one page, so the document is a sequence of blocks.
import { html } from '../../../domain/htmlTemplate';

const MAX_ROWS_PER_BLOCK = 12;

function splitRows(rows) {
  const blockCount = Math.ceil(rows.length / MAX_ROWS_PER_BLOCK);
  const rowsPerBlock = Math.ceil(rows.length / blockCount);
  return Array.from({ length: blockCount }, (_, index) =>
    rows.slice(index * rowsPerBlock, (index + 1) * rowsPerBlock),
  );
}

/**
 * Returns one table with a header per block of `rows`. Each of `columns` is
 * `{ label, widthPercent, isNumeric?, renderCell(row) }`.
 */
export function renderTables(columns, rows) {
  const getClassName = ({ isNumeric }) => (isNumeric ? 'numeric' : 'text');
  const headerCells = columns.map(
    (column) =>
      html`<th class="${getClassName(column)}" style="width: ${column.widthPercent}%">
        ${column.label}
      </th>`,
  );
  const renderCells = (row) =>
    columns.map(
      (column) => html`<td class="${getClassName(column)}">${column.renderCell(row)}</td>`,
    );

  return splitRows(rows).map(
    (blockRows) =>
      html`<table>
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        <tbody>
          ${blockRows.map(
            (row) =>
              html`<tr>
                ${renderCells(row)}
              </tr>`,
          )}
        </tbody>
      </table>`,
  );
}

export function renderNote(text) {
  return html`<p class="note">${text}</p>`;
}

/** Keeps the line breaks of text that a user entered. */
export function renderUserText(text) {
  return html`<span class="user-text">${text}</span>`;
}

export function renderSubheading(text) {
  return html`<h3 class="subheading">${text}</h3>`;
}

/** Keeps `content` on the same page as the first of `blocks`. */
export function prependToFirstBlock(content, [firstBlock, ...otherBlocks]) {
  return [[content, firstBlock], ...otherBlocks];
}

/** Falsy items of `blocks` are omitted. */
export function renderSection(title, blocks) {
  const titledBlocks = prependToFirstBlock(html`<h2>${title}</h2>`, blocks.filter(Boolean));
  return html`<section>
    ${titledBlocks.map((block) => html`<div class="block">${block}</div>`)}
  </section>`;
}
