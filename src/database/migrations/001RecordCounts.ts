type RowVersion = 'OLD' | 'NEW';

/** A record that was deleted before its first export leaves nothing to export. */
function buildCountUpdate(row: RowVersion): string {
  const sign = row === 'NEW' ? '+' : '-';
  const isUndeleted = `${row}.deleted_at IS NULL`;
  return `UPDATE projects SET
      record_count = record_count ${sign} (${isUndeleted}),
      draft_count = draft_count ${sign} (${isUndeleted} AND ${row}.status = 'draft'),
      unexported_count = unexported_count ${sign}
        (${row}.export_state = 'changed' OR (${isUndeleted} AND ${row}.export_state = 'new')),
      surveyed_footprint_count = surveyed_footprint_count ${sign}
        (${isUndeleted} AND ${row}.footprint_id IS NOT NULL AND NOT EXISTS (SELECT 1 FROM records
          WHERE footprint_id = ${row}.footprint_id AND deleted_at IS NULL AND rowid <> ${row}.rowid))
    WHERE id = ${row}.project_id;`;
}

/**
 * Part of the initial schema. The map shows these counts after every save, and counting takes
 * longer than a frame in a large project. Triggers change them in the statement that writes a record.
 */
export const RECORD_COUNT_TRIGGERS = [
  `CREATE TRIGGER count_inserted_record AFTER INSERT ON records
   BEGIN ${buildCountUpdate('NEW')} END`,

  `CREATE TRIGGER count_updated_record AFTER UPDATE ON records
   BEGIN ${buildCountUpdate('OLD')} ${buildCountUpdate('NEW')} END`,

  `CREATE TRIGGER count_deleted_record AFTER DELETE ON records
   BEGIN ${buildCountUpdate('OLD')} END`,

  // INSERT OR REPLACE by itself deletes the old row without firing the trigger above.
  `CREATE TRIGGER delete_replaced_record BEFORE INSERT ON records
   BEGIN DELETE FROM records WHERE project_id = NEW.project_id AND id = NEW.id; END`,
];
