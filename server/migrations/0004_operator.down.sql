DROP TABLE topics, consent_texts, operator;
