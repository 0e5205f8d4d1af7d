DROP TABLE holidays, office_closed_days, office_schedules, offices;
