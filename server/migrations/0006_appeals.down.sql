DROP TABLE appeal_events, orphan_blob_candidates, attachments, appeals;
