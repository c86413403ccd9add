button,
input,
textarea {
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--inputOutline);
  border-radius: 8px;
  background: var(--card);
  color: var(--ink);
  font: inherit;
}
button {
  font-size: 0.8125rem;
  font-weight: 700;
  cursor: pointer;
}
button:hover,
nav a:hover {
  filter: brightness(0.96);
}
button:active {
  filter: brightness(0.88);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
.primary,
[aria-pressed='true'] {
  border: 0;
  background: var(--brand);
  color: var(--onDark);
}
.approve {
  border: 0;
  background: var(--success);
  color: var(--onDark);
}
.danger {
  border: 0;
  background: var(--error);
  color: var(--onDark);
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  background: var(--field);
  font-size: 1rem;
  font-weight: 400;
}
textarea {
  height: 6rem;
  resize: vertical;
}
[aria-invalid='true'] {
  border-color: var(--error);
}
.typo {
  color: var(--error);
}
.failure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 10px 14px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--error) 8%, var(--card));
}
.actions,
.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions > button {
  flex: 1 1 auto;
}
.pills {
  margin-bottom: 12px;
}
.search {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 8px;
  max-width: 560px;
  margin-bottom: 12px;
}
.caution {
  justify-self: start;
  border-color: var(--error);
  color: var(--error);
}
.compact > button {
  flex-grow: 0;
}
