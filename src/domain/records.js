/** True when any value in `fields` differs from the record's. An unchanged save keeps updatedAt. */
export function hasChangedFields(record, fields) {
  return Object.entries(fields).some(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
  );
}
