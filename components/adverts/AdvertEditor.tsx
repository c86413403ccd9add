import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow, sharedWidth } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import {
  type AdvertBody,
  type AdvertForm,
  checkAdvertForm,
  countCompleted,
  REQUIRED_TO_PUBLISH,
  toAdvertForm,
} from '@/domain/advertForm';
import type { OwnAdvert } from '@/domain/api/adverts';
import type { AdvertState } from '@/domain/statuses';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';
import { changeAdvert, postAdvert } from '@/services/ownAdverts';

import { AdvertFields } from './AdvertFields';
import { QuestionFields } from './QuestionFields';
import { ShiftFields } from './ShiftFields';
import { TemplatePicker } from './TemplatePicker';

export function AdvertEditor({ advert }: { advert?: OwnAdvert }) {
  const t = useT();
  const form = useForm();
  const business = useMe()?.business;
  const [clientId] = useState(randomUUID);
  const [initial] = useState(() => {
    const stored = toAdvertForm(advert ?? { neighbourhood: business?.neighbourhood });
    return t.language === 'en' ? stored : { ...stored, payPerHour: stored.payPerHour.replace('.', ',') };
  });
  const [values, setValues] = useState(initial);
  const [aim, setAim] = useState<AdvertState>();
  const [saved, setSaved] = useState(false);
  const state = advert?.state ?? 'draft';
  const verified = business?.verification === 'verified';

  // Saving a published advert leaves its state alone, which a reviewer may have changed meanwhile.
  const send = (body: AdvertBody) =>
    advert
      ? changeAdvert(advert.id, { ...body, state: body.state === state ? undefined : body.state })
      : postAdvert(body, clientId);
  const save = useWrite(send, {
    refresh: ['ownAdverts', 'applications', 'me'],
    onDone: (result) => {
      setSaved(true);
      showDone(
        t(state === 'draft' && result.state === 'live' ? 'desk.editor.published' : 'desk.editor.saved'),
      );
    },
  });

  function change(changes: Partial<AdvertForm>) {
    const next = { ...values, ...changes };
    setValues(next);
    // Errors go as they are fixed, and no new ones appear until the next save.
    const result = checkAdvertForm(next, aim ?? state);
    const left = result.ok ? [] : result.problems;
    form.keep((shown) => left.some(({ field }) => field === shown.field));
  }

  function submit(target: AdvertState) {
    const result = checkAdvertForm(values, target);
    setAim(target);
    form.setProblems(result.ok ? [] : result.problems);
    if (result.ok) save.run(result.body);
  }

  const button = (target: AdvertState) => ({
    busy: save.busy && aim === target,
    disabled: save.disabled || save.busy || saved || (target !== state && !verified),
    onPress: () => submit(target),
    style: sharedWidth,
  });
  const footer = (
    <>
      {form.problems.length > 0 && <FieldError message={t('desk.editor.checkFields')} />}
      {state === 'draft' && !verified && (
        <Txt kind="caption" color={colors.amber}>
          {t('desk.editor.unverified')}
        </Txt>
      )}
      <ButtonRow>
        {state === 'draft' ? (
          <>
            <Button label={t('desk.editor.saveDraft')} kind="outlined" {...button('draft')} />
            <Button label={t('desk.editor.publish')} {...button('live')} />
          </>
        ) : (
          <Button label={t('desk.editor.save')} {...button(state)} />
        )}
      </ButtonRow>
    </>
  );
  const done = countCompleted(values);
  const total = REQUIRED_TO_PUBLISH.length;
  const header = (
    <TopBar title={t(advert ? 'desk.editor.editTitle' : 'desk.adverts.new')}>
      <View style={styles.line}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(done / total) * 100}%` }]} />
        </View>
        <Txt kind="caption" color={colors.muted}>
          {t('desk.editor.progress', { done, total })}
        </Txt>
      </View>
    </TopBar>
  );
  const fields = { values, form, onChange: change };
  return (
    <Screen header={header} footer={footer}>
      {state === 'draft' && <TemplatePicker values={values} onChange={change} />}
      <AdvertFields {...fields} />
      <ShiftFields {...fields} />
      <QuestionFields {...fields} />
      <LeaveGuard changed={JSON.stringify(values) !== JSON.stringify(initial)} saved={saved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { flex: 1, height: 6, borderRadius: corner.round, backgroundColor: colors.tinted },
  fill: { height: 6, borderRadius: corner.round, backgroundColor: colors.brand },
});
