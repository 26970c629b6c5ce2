-- Sorts "Year 2" before "Year 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

ALTER TABLE classes ALTER COLUMN name TYPE text COLLATE natural_order;
ALTER TABLE sections ALTER COLUMN name TYPE text COLLATE natural_order;
