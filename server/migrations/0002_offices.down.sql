DROP VIEW office_tree, federal_office;
DROP TABLE office_directory, holidays, office_closed_days, office_schedules, offices;
DROP FUNCTION update_office_directory_version;
