import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useT } from '@/lib/i18n';
import { fetchCv } from '@/services/applications';

import { PdfView } from './PdfView';

type Props = { cvKey: string; name: string };

function CvDocument({ cvKey, name }: Props) {
  // Fetched through our own client, which renews the token, and forgotten on closing.
  const cv = useQuery({
    queryKey: ['cv', cvKey],
    queryFn: () => fetchCv(cvKey),
    gcTime: 0,
    staleTime: Infinity,
  });
  return <QueryView query={cv}>{(file) => <PdfView file={file} name={name} />}</QueryView>;
}

export function CvButton({ cvKey, name }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const title = `${t('desk.detail.cv')} ${name}`;
  return (
    <>
      <Button
        label={t('desk.detail.viewCv')}
        icon="document-text-outline"
        kind="outlined"
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} title={title} onClose={() => setOpen(false)}>
        <CvDocument cvKey={cvKey} name={title} />
      </Sheet>
    </>
  );
}
