import { useIsMutating } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { useConnected } from '../hooks';

/** Off while offline or while another change is under way. */
export function WriteButton({ disabled, onClick, ...props }: ComponentProps<'button'>) {
  const connected = useConnected();
  const busy = useIsMutating() > 0;
  return (
    <button
      {...props}
      disabled={disabled || busy || !connected}
      // The second half of a double click would otherwise land on the next case.
      onClick={(event) => (event.detail > 1 ? event.preventDefault() : onClick?.(event))}
    />
  );
}
