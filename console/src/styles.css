@import './ui/controls.css';
@import './cases/cases.css';

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    0.875rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 0.875rem;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 400;
}
a {
  color: var(--brand);
}
main {
  padding: 20px;
}
.bar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 14px 20px;
  background: var(--forest);
  color: var(--onDark);
}
.bar div {
  flex: 1;
}
.bar p {
  color: var(--onDarkSoft);
  font-size: 0.75rem;
}
.bar button {
  border: 0;
  background: var(--darkTile);
  color: inherit;
}
.offline {
  padding: 8px 20px;
  background: var(--amber);
  color: var(--onDark);
}
nav {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(6.9rem, 1fr));
  gap: 8px;
  padding: 12px 20px;
  border-bottom: 1px solid var(--outline);
  background: var(--card);
}
nav a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 44px;
  border-radius: 8px;
  background: var(--field);
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
  text-decoration: none;
}
nav a[aria-current] {
  background: var(--brand);
  color: var(--onDark);
}
.count {
  padding: 0 6px;
  border-radius: 10px;
  background: var(--card);
  color: var(--forest);
}
.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
}
.stack,
.rows {
  display: grid;
  align-content: start;
  gap: 10px;
}
.rows {
  gap: 8px;
  padding: 0;
  list-style: none;
}
.narrow {
  max-width: 400px;
  margin: 8vh auto;
}
.quiet {
  padding: 40px 16px;
  color: var(--muted);
  text-align: center;
}
.news:not(:empty) {
  margin-bottom: 12px;
  padding: 10px 16px;
  border-radius: 8px;
  background: var(--tinted);
}
.news.unsaved {
  background: var(--error);
  color: var(--onDark);
}
.entry strong::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--brand);
}
