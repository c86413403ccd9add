import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { View, StyleSheet } from 'react-native';

import { corner, shadow } from '@/constants/theme';
import { useT } from '@/lib/i18n';
import { passToastOn } from '@/lib/toast';

import { Button } from './Button';
import { Notice } from './Notice';

function ToastCard({ text1 = '', type: tone, isVisible, props }: ToastConfigParams<{ retry?: () => void }>) {
  const t = useT();
  const { retry } = props;
  // The library only slides a toast away, which would leave it to screen readers and the Tab key.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.toast}>
      <Notice text={text1} tone={tone === 'error' ? 'problem' : 'done'}>
        {retry && (
          <Button
            label={t('common.retry')}
            size="small"
            kind="dangerOutlined"
            onPress={() => {
              Toast.hide();
              retry();
            }}
          />
        )}
      </Notice>
    </View>
  );
}

const card = (params: ToastConfigParams<{ retry?: () => void }>) => <ToastCard {...params} />;
const config = { error: card, success: card };

export function Toasts() {
  useEffect(() => passToastOn, []);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  toast: { width: '90%', borderRadius: corner.control, ...shadow.medium },
});
