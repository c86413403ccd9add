import { Fragment, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useTopInset } from '@/hooks/useTopInset';
import { useUploading } from '@/hooks/useUpload';
import { useT } from '@/lib/i18n';

import { LeaveButtons } from './LeaveButtons';

export type StepName = 'aboutYou' | 'yourWeek' | 'documents' | 'yourBusiness' | 'whereabouts';

type Progress = {
  /** Counted from 0. */
  step: number;
  steps: number;
};

export function StepHeading({ name, step, steps }: Progress & { name: StepName }) {
  const t = useT();
  return (
    <View style={styles.words}>
      <Txt kind="label" color={colors.brand}>
        {t('account.step', { step: step + 1, steps })}
      </Txt>
      <Txt kind="page" role="heading">
        {t(`account.${name}`)}
      </Txt>
      <Txt color={colors.secondary}>{t(`account.${name}Text`)}</Txt>
    </View>
  );
}

type Props = Progress & {
  scroll: boolean;
  busy: boolean;
  onStep: (step: number) => void;
  onNext: () => void;
  children: ReactNode;
};

export function SetupStep({ step, steps, scroll, busy, onStep, onNext, children }: Props) {
  const t = useT();
  const online = useOnline();
  const uploading = useUploading();
  const top = useTopInset();
  const last = step === steps - 1;

  useEffect(() => {
    if (step === 0 || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onStep(step - 1);
      return true;
    });
    return () => listener.remove();
  }, [step, onStep]);

  const hueOf = (index: number) =>
    index < step ? colors.success : index === step ? colors.brand : colors.outline;
  const header = (
    <View style={[styles.bar, { paddingTop: top + space.md }]}>
      {step > 0 && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onStep(step - 1)} />}
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: steps }, (_, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.link, { backgroundColor: hueOf(index) }]} />}
            <View style={[styles.dot, { backgroundColor: hueOf(index) }]} />
          </Fragment>
        ))}
      </View>
    </View>
  );
  const footer = (
    <Button
      label={t(last ? 'account.submit' : 'common.continue')}
      busy={busy}
      disabled={last && (!online || uploading)}
      onPress={onNext}
    />
  );
  return (
    <Screen key={step} scroll={scroll} header={header} footer={footer}>
      {children}
      {step === 0 && <LeaveButtons quiet />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  progress: { flex: 1, height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  link: { flex: 1, height: 2 },
  dot: { width: 10, height: 10, borderRadius: corner.round },
  words: { gap: space.xs },
});
