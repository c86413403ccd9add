/** Labelled values; those that are null are left out. */
export function Facts({ facts }: { facts: Record<string, string | null> }) {
  return (
    <dl>
      {Object.entries(facts)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
