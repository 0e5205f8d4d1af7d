DROP TABLE appeal_events, orphan_blob_candidates, attachments, appeals, appeal_numbering;
DROP FUNCTION issue_appeal_serial_no, get_wal_timeline;
