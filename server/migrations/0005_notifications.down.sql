DROP TABLE mail_queue, notifications;
