"""The SQL statements of a push and a pull.

They are SQL text because SQLAlchemy's expression language has no ROWS FROM.
"""

from sqlalchemy import text

# Locks the group, reserves one microsecond per record, and returns the start of that range.
RESERVE_CHANGE_RANGE = text("""
    UPDATE sync_groups
    SET last_changed_at =
        greatest(clock_timestamp(), last_changed_at) + :record_count * interval '1 microsecond'
    WHERE id = :group_id
    RETURNING last_changed_at - :record_count * interval '1 microsecond'
""")

# Stores each element of the array `records_json` that is newer than its stored version.
# ROWS FROM pairs an element's text with its parsed fields.
UPSERT_RECORDS = text("""
    INSERT INTO records (sync_group_id, type, id, updated_at, deleted, changed_at, payload)
    SELECT :group_id, type, id, updated_at, deleted,
           :range_start + position * interval '1 microsecond', payload
    FROM ROWS FROM (
        json_array_elements_text(CAST(:records_json AS json)),
        json_to_recordset(CAST(:records_json AS json))
            AS (type text, id text, "updatedAt" timestamptz, deleted boolean)
    ) WITH ORDINALITY AS batch (payload, type, id, updated_at, deleted, position)
    ON CONFLICT (sync_group_id, type, id) DO UPDATE
    SET updated_at = excluded.updated_at,
        deleted = excluded.deleted,
        changed_at = excluded.changed_at,
        payload = excluded.payload
    WHERE excluded.updated_at > records.updated_at
""")

# Returns one row for the page of records changed after `since`. A page ends after `limit`
# records, or with the record that reaches `max_bytes`. One more is read to compute `has_more`.
# The subqueries hide `since` and `limit` from the planner, so it caches one ordered index scan.
# Otherwise it underestimates a large group and sorts all its remaining records for every page.
SELECT_PAGE = text("""
    WITH candidates AS (
        SELECT payload, changed_at,
               row_number() OVER running <= :limit
               AND sum(octet_length(payload)) OVER running - octet_length(payload) < :max_bytes
               AS is_in_page
        FROM records
        WHERE sync_group_id = :group_id AND changed_at > (SELECT :since)
        WINDOW running AS (ORDER BY changed_at ROWS UNBOUNDED PRECEDING)
        ORDER BY changed_at
        LIMIT (SELECT :limit + 1)
    )
    SELECT coalesce(string_agg(payload, ',' ORDER BY changed_at) FILTER (WHERE is_in_page), '')
               AS joined_payloads,
           max(changed_at) FILTER (WHERE is_in_page) AS last_changed_at,
           count(*) FILTER (WHERE NOT is_in_page) > 0 AS has_more
    FROM candidates
""")
