import initSqlJs from 'sql.js';

let sqlModulePromise;

/**
 * Returns real SQLite in memory, behind the part of expo-sqlite's API that the app uses.
 *
 * For tests it adds `statements`, the SQL run so far, and `failAtStatement(index)`, which makes one
 * later statement throw: index 0 is the next one.
 */
export async function createInMemoryDatabase() {
  sqlModulePromise ??= initSqlJs();
  const { Database } = await sqlModulePromise;
  const sqlite = new Database();
  const statements = [];
  let isFailingStatement = () => false;

  function recordStatement(sql) {
    statements.push(sql);
    if (isFailingStatement(sql, statements.length - 1)) {
      isFailingStatement = () => false;
      throw new Error(`Injected failure: sql=${sql.slice(0, 60)}`);
    }
  }

  async function execAsync(sql) {
    recordStatement(sql);
    sqlite.exec(sql);
  }

  async function getAllAsync(sql, parameters = []) {
    recordStatement(sql);
    const statement = sqlite.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync,
    getAllAsync,

    async runAsync(sql, parameters) {
      await getAllAsync(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },

    async withTransactionAsync(task) {
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },

    closeAsync: async () => sqlite.close(),

    statements,

    failAtStatement(index) {
      const failingIndex = statements.length + index;
      isFailingStatement = (_sql, statementIndex) => statementIndex === failingIndex;
    },

    /** Makes the next statement that matches `pattern` throw. */
    failAtMatch(pattern) {
      isFailingStatement = (sql) => pattern.test(sql);
    },

    /** Returns the database file. sql.js then reopens it, which resets the connection's pragmas. */
    exportBytes: () => sqlite.export(),
  };
}
