import { useState } from 'react';

import { WriteButton } from './WriteButton';

type Props = { label: string; warning: string; onConfirm: () => void };

/** A destructive action that asks in place. */
export function Confirmed({ label, warning, onConfirm }: Props) {
  const [asking, setAsking] = useState(false);
  if (!asking) {
    return (
      <WriteButton className="caution" onClick={() => setAsking(true)}>
        {label}
      </WriteButton>
    );
  }
  return (
    <div className="failure" role="group" aria-label={label}>
      {warning}
      <button autoFocus onClick={() => setAsking(false)}>
        Cancel
      </button>
      <WriteButton
        className="danger"
        onClick={() => {
          setAsking(false);
          onConfirm();
        }}
      >
        Confirm
      </WriteButton>
    </div>
  );
}
