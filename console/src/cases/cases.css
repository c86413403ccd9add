.workbench {
  display: grid;
  grid-template-columns: 230px 1fr;
  gap: 16px;
}
.workbench .rows {
  max-height: 70vh;
  overflow-y: auto;
}
.workbench .rows button {
  width: 100%;
  padding: 12px 16px;
  text-align: left;
}
.workbench [aria-current='true'] {
  border-color: var(--brand);
  background: var(--field);
  box-shadow: inset 4px 0 var(--brand);
}
.sheet {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 290px), 1fr));
  align-items: start;
  gap: 12px;
}
.workbench section:focus {
  outline: none;
}
/* The details run across the top, which leaves the documents room to be read. */
.details {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr 340px;
  gap: 16px;
}
.details dl {
  grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
}
.sheet:has(.details) {
  grid-template-columns: 1fr 1fr;
}
.badge {
  font-size: 0.75rem;
  white-space: nowrap;
  color: var(--amber);
}
.badge.verified {
  color: var(--success);
}
.badge.rejected {
  color: var(--error);
}
dl {
  display: grid;
  gap: 8px;
}
dt {
  color: var(--muted);
  font-size: 0.75rem;
}
dd,
.message {
  white-space: pre-wrap;
}
.document {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 10px;
}
.document > :not(h3, .zoom) {
  grid-column: 1 / -1;
}
.zoom {
  display: flex;
  align-items: center;
  gap: 8px;
}
.zoom button {
  min-width: 44px;
}
.pages {
  max-height: 60vh;
  overflow: auto;
  border: 1px solid var(--outline);
  background: var(--field);
}
.pages img {
  display: block;
}
.pages img + img {
  margin-top: 8px;
}
.message {
  max-width: 85%;
  justify-self: end;
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 10px;
}
.message.target {
  justify-self: start;
  background: var(--field);
}
@media (max-width: 1000px) {
  .details,
  .sheet:has(.details) {
    grid-template-columns: 1fr;
  }
}
@media (max-width: 760px) {
  .workbench {
    grid-template-columns: 1fr;
  }
  .workbench .rows {
    max-height: 160px;
  }
}
