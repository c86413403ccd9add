import type { ReactNode } from 'react';

import { useConnected } from '../hooks';

export function Banner({ subtitle, children }: { subtitle: string; children?: ReactNode }) {
  const connected = useConnected();
  return (
    <header>
      <div className="bar">
        <div>
          <h1>Reviewer console</h1>
          <p>{subtitle}</p>
        </div>
        {children}
      </div>
      {!connected && (
        <p className="offline" role="status">
          Offline. Nothing can be saved until the connection is back.
        </p>
      )}
    </header>
  );
}
