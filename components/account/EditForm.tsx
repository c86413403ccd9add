import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { Business, Me } from '@/domain/api/accounts';
import { type Checked, cleanText, type Rules } from '@/domain/rules';
import { updateMe } from '@/hooks/updateMe';
import { useForm } from '@/hooks/useForm';
import { useUploading } from '@/hooks/useUpload';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';

import type { FieldsProps } from './formParts';

type Props<Values, R extends Rules> = {
  title: string;
  profile: Pick<Business, 'verification' | 'rejectReason'>;
  original: Values;
  rules: R;
  /** Turns the values into what the rules check. */
  toInput?: (values: Values) => object;
  /** The fields whose change goes back to the reviewers, and the warning about it. */
  recheck: { fields: readonly (keyof Values)[]; warning: string };
  send: (changes: Partial<Checked<R>>) => Promise<Partial<Me>>;
  children: (fields: FieldsProps<Values>) => ReactNode;
};

/** Sends only what the user changed, so that a copy saved on this phone never undoes a newer edit. */
export function EditForm<Values extends object, R extends Rules>(props: Props<Values, R>) {
  const { title, profile, original, rules, toInput, recheck, send, children } = props;
  const t = useT();
  const form = useForm();
  const uploading = useUploading();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [saved, setSaved] = useState(false);
  const values = { ...original, ...edits };
  const changed = (Object.keys(edits) as (keyof Values)[]).filter((field) => {
    const value = edits[field];
    return (typeof value === 'string' ? cleanText(value) : value) !== original[field];
  });
  const write = useWrite(send, {
    form,
    refresh: ['ownAdverts'],
    onDone: (amended) => {
      updateMe(amended);
      showDone(t('account.saved'));
      setSaved(true);
    },
  });
  const rejected = profile.verification === 'rejected';

  function save() {
    const changedRules = Object.entries(rules).filter(([field]) => changed.some((name) => name === field));
    const changes = form.check(Object.fromEntries(changedRules), toInput?.(values) ?? values);
    if (changes) write.run(changes as Partial<Checked<R>>);
  }

  return (
    <Screen header={<TopBar title={title} />}>
      {rejected && (
        <Notice tone="problem" text={t('account.rejectedBecause', { reason: profile.rejectReason ?? '' })} />
      )}
      {children({ values, form, onChange: (changes) => setEdits((current) => ({ ...current, ...changes })) })}
      {profile.verification === 'verified' && recheck.fields.some((field) => changed.includes(field)) && (
        <Notice tone="waiting" text={recheck.warning} />
      )}
      <Button
        label={t(rejected ? 'account.resubmit' : 'account.save')}
        size="large"
        busy={write.busy}
        disabled={write.disabled || uploading || (changed.length === 0 && !rejected)}
        onPress={save}
      />
      <LeaveGuard changed={changed.length > 0 || uploading} saved={saved} />
    </Screen>
  );
}
