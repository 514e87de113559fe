// Keeps the widest table below SQLite's limit of 32,766 variables per statement.
export const INSERT_BATCH_SIZE = 500;

/** An SQL list bound to one parameter, `JSON.stringify(values)`, so its length is unlimited. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Returns the row conversion and the generic statements for a table with an `id` primary key. */
export function defineTable({ name, columns, booleanColumns = [], jsonColumns = [] }) {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  // Neither key ever changes, and assigning one makes SQLite visit every row that refers to it.
  const upsertAssignments = columns
    .filter((column) => column !== 'id' && column !== 'profileId')
    .map((column) => `${column} = excluded.${column}`)
    .join(', ');

  function serializeValue(column, value) {
    if (booleanColumns.includes(column)) {
      return value ? 1 : 0;
    }
    return jsonColumns.includes(column) ? JSON.stringify(value) : (value ?? null);
  }

  function parseRow(row) {
    for (const column of booleanColumns) {
      row[column] = row[column] === 1;
    }
    for (const column of jsonColumns) {
      row[column] = JSON.parse(row[column]);
    }
    return row;
  }

  /** Runs a complete SELECT whose result includes this table's columns. */
  async function queryRecords(database, sql, parameters = []) {
    const rows = await database.getAllAsync(sql, parameters);
    return rows.map(parseRow);
  }

  /** `clauses` is the SQL that follows `FROM <table>`. */
  function selectRecords(database, clauses = '', parameters = []) {
    return queryRecords(database, `SELECT * FROM ${name} ${clauses}`, parameters);
  }

  async function insertBatches(database, records, conflictClause) {
    for (let startIndex = 0; startIndex < records.length; startIndex += INSERT_BATCH_SIZE) {
      const batch = records.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
      await database.runAsync(
        `INSERT INTO ${name} (${columns.join(', ')})
         VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
        batch.flatMap((record) => columns.map((column) => serializeValue(column, record[column]))),
      );
    }
  }

  return {
    name,
    columns,
    queryRecords,
    selectRecords,

    async findById(database, id) {
      const [record] = await selectRecords(database, 'WHERE id = ?', [id]);
      return record ?? null;
    },

    listByIds: (database, ids) =>
      selectRecords(database, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]),

    // INSERT OR REPLACE would delete the children of a replaced row.
    upsertRecords: (database, records) =>
      insertBatches(database, records, `ON CONFLICT (id) DO UPDATE SET ${upsertAssignments}`),

    /** Skips each record that conflicts with a stored row on any unique key. */
    insertMissingRecords: (database, records) =>
      insertBatches(database, records, 'ON CONFLICT DO NOTHING'),

    async updateByIds(database, ids, changes) {
      const changedColumns = columns.filter((column) => column in changes);
      if (ids.length > 0) {
        await database.runAsync(
          `UPDATE ${name} SET ${changedColumns.map((column) => `${column} = ?`).join(', ')}
           WHERE id IN ${JSON_LIST}`,
          [
            ...changedColumns.map((column) => serializeValue(column, changes[column])),
            JSON.stringify(ids),
          ],
        );
      }
    },

    async deleteByIds(database, ids) {
      if (ids.length > 0) {
        await database.runAsync(`DELETE FROM ${name} WHERE id IN ${JSON_LIST}`, [
          JSON.stringify(ids),
        ]);
      }
    },
  };
}
