import { explain } from '../api';

export function Failure({ error, retry }: { error: unknown; retry?: () => unknown }) {
  if (!error) return null;
  return (
    <p className="failure" role="alert">
      {explain(error)}
      {retry && (
        <button type="button" onClick={() => retry()}>
          Try again
        </button>
      )}
    </p>
  );
}
