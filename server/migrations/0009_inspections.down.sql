DROP TABLE subscriptions, inspection_imports, inspection_counts, inspection_names, inspections;
