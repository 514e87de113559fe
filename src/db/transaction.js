/** Runs `operation` atomically and returns its result. The caller holds the connection lock. */
export async function runInTransaction(database, operation) {
  let result;
  await database.withTransactionAsync(async () => {
    result = await operation();
  });
  return result;
}
