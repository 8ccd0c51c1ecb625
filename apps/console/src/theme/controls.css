button,
input,
select,
textarea {
  font: inherit;
}
button {
  min-height: 40px;
  padding: 0 16px;
  border: 0;
  border-radius: 999px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
td button {
  min-height: 32px;
  padding: 0 12px;
  font-size: 0.875rem;
}
button:hover {
  filter: brightness(0.95);
}
button:active {
  filter: brightness(0.85);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button.filled {
  background: var(--brand);
  color: var(--on-brand);
}
button.tonal {
  background: var(--brand-soft);
  color: var(--brand);
}
button.danger {
  background: var(--late-soft);
  color: var(--late);
}
button.text {
  padding: 0 12px;
  background: none;
  color: var(--brand);
}
button.chip {
  min-height: 36px;
  border: 1px solid var(--line);
  background: var(--card);
  color: var(--ink);
  font-weight: 400;
}
button.chip[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand-soft);
  color: var(--brand);
  font-weight: 600;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid var(--line);
}
.tabs > button {
  border-radius: 0;
  background: none;
  color: var(--subtle);
}
.tabs > button[aria-pressed='true'] {
  box-shadow: 0 2px var(--brand);
  color: var(--brand);
}
summary {
  cursor: pointer;
}

input:not([type='checkbox'], [type='radio'], [type='file']),
select,
textarea {
  width: 100%;
  min-height: 40px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: var(--ink);
}
.row > select {
  width: auto;
  max-width: 260px;
}
input[type='search'] {
  max-width: 440px;
  padding-inline: 16px;
  border-radius: 999px;
}
input:is([type='checkbox'], [type='radio']) {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--brand);
}
:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--late);
}
::placeholder {
  color: var(--subtle);
}
textarea {
  resize: vertical;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}
