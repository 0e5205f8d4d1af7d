.card:has(> table) {
  padding: 0;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 0.75rem;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 1.25rem;
}

:is(th, td):last-child {
  padding-right: 1.25rem;
}

thead th {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

tbody tr {
  border-top: 1px solid var(--border);
}

tbody tr:hover {
  background: var(--background);
}

tbody th {
  color: var(--heading);
  font-weight: 600;
}

tbody th a {
  display: inline-block;
  min-height: 24px;
  text-decoration: none;
}

/* In a linked row, the link in the row header covers the whole row. */
tr.linked {
  position: relative;
}

tr.linked th a::after {
  content: '';
  position: absolute;
  inset: 0;
}

tbody th a:hover {
  text-decoration: underline;
}

td.actions {
  padding-block: 0.25rem;
  text-align: right;
}

td.actions .row {
  justify-content: flex-end;
}
