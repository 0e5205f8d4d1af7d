fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-width: 0;
}

.field > label,
legend {
  padding: 0;
  color: var(--heading);
  font-size: 0.8125rem;
  font-weight: 600;
}

legend {
  margin-bottom: 0.375rem;
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 0.625rem 0.75rem;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--heading);
  font: inherit;
  font-size: 1rem;
}

input[autocomplete='one-time-code'][inputmode] {
  min-height: 56px;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

select {
  padding-right: 2.25rem;
  appearance: none;
  background: var(--surface) url('chevron.svg') right 0.625rem center / 1.25rem no-repeat;
  text-overflow: ellipsis;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--secondary);
  opacity: 1;
}

:is(input, select, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: 0;
}

input[type='file'] {
  padding: 0.5rem;
  border-style: dashed;
  color: var(--body);
  font-size: 0.875rem;
  cursor: pointer;
}

::file-selector-button {
  min-height: 36px;
  margin-right: 0.75rem;
  padding: 0 0.875rem;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 44px;
  padding-block: 0.25rem;
  color: var(--heading);
  cursor: pointer;
}

.choice .muted {
  display: block;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: var(--accent);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 0.75rem;
}

.filters > .field {
  flex: 1 1 8.5rem;
}

.filters > .field:has([type='search'], [role='combobox']) {
  flex: 1.5 1 12rem;
}

.filters > .button {
  min-height: 48px;
}

.combobox {
  position: relative;
}

.combobox [role='listbox'] {
  position: absolute;
  inset: calc(100% + 4px) 0 auto;
  z-index: 5;
  padding: 0.25rem;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: var(--popup-shadow);
  list-style: none;
}

.combobox [role='option'] {
  display: grid;
  align-content: center;
  min-height: 44px;
  padding: 0.375rem 0.625rem;
  border-radius: 8px;
  color: var(--heading);
  line-height: 1.3;
  cursor: pointer;
}

.combobox [role='option']:is(:hover, [aria-selected='true']) {
  background: var(--tint);
  --secondary: var(--body);
}

.combobox [aria-selected='true'] {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.time-range {
  display: grid;
  grid-template-columns: minmax(0, 1fr) repeat(2, minmax(0, 12rem));
  align-items: start;
  gap: 0.25rem 1rem;
  padding-bottom: 1rem;
  border-bottom: 1px solid var(--border);
}

.time-range > .field:first-of-type {
  align-self: center;
}

.time-range:not(:has(:checked)) > .field:not(:first-of-type) {
  display: none;
}

@media screen and (max-width: 36rem) {
  .time-range {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .time-range > .field:first-of-type {
    grid-column: 1 / -1;
  }
}
