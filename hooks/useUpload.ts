import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { FileKind, UploadedFile } from '@/domain/api/accounts';
import { pickFile } from '@/lib/filePicker';
import { asProblem, isWorthRetrying } from '@/lib/http';
import { useT } from '@/lib/i18n';
import type { FileSource, PickedFile } from '@/lib/pickedFile';
import { sendFile } from '@/services/uploads';

export function useUpload(kind: FileKind, onUploaded: (file: UploadedFile) => void) {
  const t = useT();
  const [percent, setPercent] = useState(0);
  const sending = useMutation({
    mutationKey: ['upload'],
    mutationFn: (file: PickedFile) => sendFile(kind, file, setPercent),
    onSuccess: (file) => onUploaded(file),
    // "Try again" still needs the copy.
    onSettled: (_, error, file) => (error && isWorthRetrying(error) ? undefined : file.erase?.()),
  });
  const picking = useMutation({
    mutationFn: (source: FileSource) => pickFile(kind, source),
    onSuccess: (outcome) => {
      if (typeof outcome !== 'object') return;
      if (sending.isError) void sending.variables.erase?.();
      sending.mutate(outcome);
    },
  });
  const failure = picking.error ?? sending.error;
  const problem = failure && asProblem(failure);
  const unsent = sending.isError && isWorthRetrying(sending.error) ? sending.variables : undefined;
  return {
    pick: picking.mutate,
    busy: sending.isPending,
    percent,
    cameraDenied: picking.data === 'cameraDenied',
    error:
      problem?.code === 'unavailable' ? t('account.uploadFailed') : problem ? t.problem(problem) : undefined,
    retry: unsent && (() => sending.mutate(unsent)),
  };
}

/** A form must wait for its files, or it would be saved without them. */
export const useUploading = () => useIsMutating({ mutationKey: ['upload'] }) > 0;
