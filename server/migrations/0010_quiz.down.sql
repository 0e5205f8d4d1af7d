DROP TABLE quiz_score_counts, quiz_totals, quiz_results, quiz_sets;
DROP FUNCTION update_quiz_score_counts;
