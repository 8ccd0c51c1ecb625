.subtle,
small {
  --soft: var(--well);
  color: var(--subtle);
}
.brand {
  --soft: var(--brand-soft);
  color: var(--brand);
}
.gain {
  --soft: var(--gain-soft);
  color: var(--gain);
}
.owed {
  --soft: var(--owed-soft);
  color: var(--owed);
}
.late {
  --soft: var(--late-soft);
  color: var(--late);
}
small {
  display: block;
  font-size: 0.8125rem;
  font-weight: 400;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row.spread {
  justify-content: space-between;
}
.row.end {
  justify-content: flex-end;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
  gap: 16px;
}
.columns:has(> .card) {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
}
.card {
  padding: 16px 24px 24px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(15 23 42 / 12%);
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
  gap: 16px;
}
.tiles > .card {
  display: flex;
  flex-direction: column;
  padding: 16px;
  color: inherit;
  text-decoration: none;
}
.tiles > a:hover {
  background: var(--brand-soft);
}
.steps {
  margin: 0;
  padding: 0;
  font-weight: 600;
}
.steps > li {
  margin-left: 24px;
}
.figure {
  font-size: 1.5rem;
  font-weight: 700;
}
.amount {
  font-weight: 600;
}
.amount,
time {
  white-space: nowrap;
}
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--soft);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.note {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--soft);
}
.vacant {
  padding: 32px 16px;
  color: var(--subtle);
  text-align: center;
}
.thumbnail {
  width: 48px;
  height: 48px;
  border-radius: 8px;
  object-fit: cover;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.facts > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 0;
}
.facts > div + div {
  border-top: 1px solid var(--line);
}
.facts dt {
  color: var(--subtle);
}
.facts dd {
  text-align: right;
  overflow-wrap: anywhere;
}

.card.table {
  position: relative;
  padding: 0 8px;
  overflow-x: auto;
}
:is(.card, dialog) .card.table {
  padding: 0;
  border-radius: 0;
  box-shadow: none;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: left;
}
th {
  color: var(--subtle);
  font-size: 0.8125rem;
  white-space: nowrap;
}
td {
  max-width: 420px;
  border-top: 1px solid var(--line);
}
td > .row.end:not(:has(> :nth-child(3))) {
  flex-wrap: nowrap;
}
:is(th, td).end {
  text-align: right;
}

dialog {
  width: 520px;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  color: var(--ink);
}
dialog.wide {
  width: 960px;
}
dialog::backdrop {
  background: rgb(15 23 42 / 60%);
}
.toast {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-block: 4px;
}
dialog .toast {
  position: sticky;
  bottom: 0;
}
#root > .toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  box-shadow: 0 4px 16px rgb(15 23 42 / 25%);
}
/* An open dialog shows the toast itself, since the page behind it is inert. */
body:has(dialog[open]) #root > .toast {
  display: none;
}
