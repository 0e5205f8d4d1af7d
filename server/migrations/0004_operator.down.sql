DROP VIEW extremism_office;
DROP TABLE topics, consent_texts, operator;
