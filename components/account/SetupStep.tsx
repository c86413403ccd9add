import { Fragment, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useUploading } from '@/hooks/useUpload';
import { useT } from '@/lib/i18n';

import { LeaveButtons } from './LeaveButtons';

type Props = {
  /** Counted from 0. */
  step: number;
  steps: number;
  title: string;
  text: string;
  busy: boolean;
  onStep: (step: number) => void;
  onNext: () => void;
  children: ReactNode;
};

export function SetupStep({ step, steps, title, text, busy, onStep, onNext, children }: Props) {
  const t = useT();
  const online = useOnline();
  const uploading = useUploading();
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
  return (
    <Screen key={step} header={step > 0 ? <TopBar onBack={() => onStep(step - 1)} /> : undefined}>
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: steps }, (_, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.link, { backgroundColor: hueOf(index) }]} />}
            <View style={[styles.dot, { backgroundColor: hueOf(index) }]} />
          </Fragment>
        ))}
      </View>
      <View style={styles.words}>
        <Txt kind="label" color={colors.brand}>
          {t('account.step', { step: step + 1, steps })}
        </Txt>
        <Txt kind="page" role="heading">
          {title}
        </Txt>
        <Txt color={colors.secondary}>{text}</Txt>
      </View>
      {children}
      <Button
        label={t(last ? 'account.submit' : 'common.continue')}
        size="large"
        busy={busy}
        disabled={last && (!online || uploading)}
        onPress={onNext}
      />
      {step === 0 && <LeaveButtons quiet />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  link: { flex: 1, height: 2 },
  dot: { width: 10, height: 10, borderRadius: corner.round },
  words: { gap: space.xs },
});
