export const initialSchema = [
  // `body` and `search_text` come last so that header scans never read overflow pages.
  `CREATE TABLE messages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    thread_id TEXT NOT NULL,
    is_mms INTEGER NOT NULL,
    system_id INTEGER,
    timestamp INTEGER NOT NULL,
    direction TEXT NOT NULL,
    address TEXT NOT NULL,
    normalized_address TEXT NOT NULL,
    status TEXT NOT NULL,
    is_delivered INTEGER NOT NULL,
    is_read INTEGER NOT NULL,
    is_read_pending INTEGER NOT NULL DEFAULT 0,
    is_download_pending INTEGER NOT NULL,
    attachment_count INTEGER NOT NULL,
    subscription_id INTEGER NOT NULL,
    delete_after INTEGER,
    category TEXT NOT NULL,
    category_source TEXT NOT NULL DEFAULT 'local',
    rules_version INTEGER NOT NULL,
    user_override TEXT,
    is_sender_trusted INTEGER NOT NULL DEFAULT 0,
    displayed_category TEXT GENERATED ALWAYS AS (
      coalesce(user_override, iif(is_sender_trusted AND category = 'review', 'safe', category))
    ) STORED,
    risk_score INTEGER NOT NULL,
    otp_code TEXT,
    otp_expiry_seconds INTEGER,
    otp_purpose TEXT,
    do_not_share INTEGER NOT NULL DEFAULT 0,
    cloud_state TEXT NOT NULL DEFAULT 'none',
    cloud_attempt_count INTEGER NOT NULL DEFAULT 0,
    cloud_next_attempt_at INTEGER,
    risk_details TEXT,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX messages_by_time ON messages (timestamp)',
  'CREATE INDEX messages_by_thread ON messages (thread_id, timestamp)',
  `CREATE INDEX messages_by_category ON messages (thread_id, displayed_category, timestamp)
    WHERE direction = 'in' AND delete_after IS NULL`,
  `CREATE INDEX unread_messages ON messages (thread_id, timestamp)
    WHERE is_read = 0 AND delete_after IS NULL`,
  `CREATE INDEX messages_with_code ON messages (timestamp)
    WHERE otp_code IS NOT NULL AND delete_after IS NULL`,
  `CREATE INDEX local_verdicts ON messages (rules_version)
    WHERE direction = 'in' AND category_source = 'local'`,
  'CREATE INDEX pending_read_states ON messages (id) WHERE is_read_pending = 1',
  'CREATE INDEX pending_deletions ON messages (id) WHERE delete_after IS NOT NULL',
  `CREATE INDEX pending_sends ON messages (id) WHERE status = 'sending'`,
  `CREATE INDEX cloud_queue ON messages (cloud_next_attempt_at) WHERE cloud_state = 'queued'`,

  // `payload` is the redacted request body. A null `next_attempt_at` means no further attempt.
  `CREATE TABLE mistake_reports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    message_id INTEGER NOT NULL UNIQUE,
    upload_state TEXT NOT NULL DEFAULT 'queued',
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER,
    payload TEXT NOT NULL
  ) STRICT`,
  `CREATE TRIGGER delete_report_with_message AFTER DELETE ON messages BEGIN
    DELETE FROM mistake_reports WHERE message_id = old.id;
  END`,

  `CREATE TABLE threads (
    id TEXT PRIMARY KEY,
    address TEXT NOT NULL,
    participants TEXT,
    search_text TEXT NOT NULL,
    newest_timestamp INTEGER NOT NULL,
    is_archived INTEGER NOT NULL DEFAULT 0,
    is_pinned INTEGER NOT NULL DEFAULT 0,
    is_muted INTEGER NOT NULL DEFAULT 0,
    is_blocked INTEGER NOT NULL DEFAULT 0,
    is_trusted INTEGER NOT NULL DEFAULT 0,
    is_system_blocked INTEGER NOT NULL DEFAULT 0,
    has_sent_code INTEGER NOT NULL DEFAULT 0,
    draft_saved_at INTEGER NOT NULL DEFAULT 0,
    draft TEXT NOT NULL DEFAULT ''
  ) STRICT, WITHOUT ROWID`,
  // Covers the sender search, which stops at its first matches.
  'CREATE INDEX threads_by_activity ON threads (newest_timestamp, search_text, participants)',
  `CREATE INDEX threads_with_draft ON threads (draft_saved_at) WHERE draft <> ''`,
  'CREATE INDEX blocked_threads ON threads (id) WHERE is_blocked = 1',

  // One row per thread and tab, so that a tab page never groups messages.
  `CREATE TABLE thread_summaries (
    thread_id TEXT NOT NULL,
    tab TEXT NOT NULL,
    folder TEXT NOT NULL,
    is_pinned INTEGER NOT NULL,
    timestamp INTEGER NOT NULL,
    message_id INTEGER NOT NULL,
    PRIMARY KEY (thread_id, tab)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX thread_summaries_by_tab
    ON thread_summaries (folder, tab, is_pinned, timestamp, message_id)`,

  `CREATE TABLE thread_counts (
    folder TEXT NOT NULL,
    tab TEXT NOT NULL,
    thread_count INTEGER NOT NULL,
    PRIMARY KEY (folder, tab)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER count_inserted_summary AFTER INSERT ON thread_summaries BEGIN
    INSERT INTO thread_counts VALUES (new.folder, new.tab, 1)
      ON CONFLICT DO UPDATE SET thread_count = thread_count + 1;
  END`,
  `CREATE TRIGGER count_deleted_summary AFTER DELETE ON thread_summaries BEGIN
    UPDATE thread_counts SET thread_count = thread_count - 1
      WHERE folder = old.folder AND tab = old.tab;
  END`,

  `CREATE TABLE contacts (
    normalized_address TEXT PRIMARY KEY,
    contact_id TEXT NOT NULL,
    name TEXT NOT NULL,
    photo_uri TEXT,
    search_text TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  'CREATE TABLE import_state (is_complete INTEGER NOT NULL) STRICT',
  'INSERT INTO import_state VALUES (0)',
];
