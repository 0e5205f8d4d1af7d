DROP TABLE audit_log;
DROP FUNCTION reject_audit_log_change();
DROP TABLE staff_sessions;
DROP TABLE staff;
