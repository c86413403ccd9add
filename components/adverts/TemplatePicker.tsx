import { useState } from 'react';

import { ChipRow } from '@/components/jobs/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { type AdvertTemplate, advertTemplates } from '@/domain/templates';
import { useT } from '@/lib/i18n';

import type { AdvertFieldProps } from './AdvertFields';

const wordsOf = ({
  title,
  description,
  questions,
}: Pick<AdvertTemplate, 'title' | 'description' | 'questions'>) =>
  JSON.stringify([title, description, questions]);

export function TemplatePicker({ values, onChange }: Omit<AdvertFieldProps, 'form'>) {
  const t = useT();
  const templates = advertTemplates(t.language);
  const [chosen, setChosen] = useState<string>();
  const [asking, setAsking] = useState<AdvertTemplate>();
  const hasOwnWords = !templates.some((template) => wordsOf(template) === wordsOf(values));
  const fillFrom = ({ id, title, type, description, questions }: AdvertTemplate) => {
    onChange({ title, type, description, questions });
    setChosen(id);
    setAsking(undefined);
  };
  return (
    <>
      <Txt kind="heading" role="heading" aria-level={2}>
        {t('desk.editor.template')}
      </Txt>
      <ChipRow>
        {templates.map((template) => (
          <Chip
            key={template.id}
            pill
            role="radio"
            label={template.name}
            emoji={template.type ? jobLooks[template.type].emoji : '📝'}
            chosen={template.id === chosen}
            onPress={() => (hasOwnWords ? setAsking(template) : fillFrom(template))}
          />
        ))}
      </ChipRow>
      {asking && (
        <ConfirmSheet
          open
          title={t('desk.editor.replaceTitle')}
          text={t('desk.editor.replaceText')}
          confirmLabel={t('desk.editor.replace')}
          onConfirm={() => fillFrom(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
