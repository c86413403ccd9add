import { useState } from 'react';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import { areaName } from '@/domain/areas';
import { useT } from '@/lib/i18n';

import { AreaList } from './AreaList';

type Props = { value: string | null; onChange: (code: string) => void; error?: string };

export function NeighbourhoodField({ value, onChange, error }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const label = t('jobs.areas.label');
  return (
    <>
      <ChoiceField
        label={label}
        icon="location-outline"
        value={value && areaName(value)}
        placeholder={t('jobs.areas.choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <AreaList
          isChosen={(code) => code === value}
          onPick={(code) => {
            onChange(code);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
