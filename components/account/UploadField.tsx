import { useState } from 'react';
import { Linking, Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import type { FileKind, UploadedFile } from '@/domain/api/accounts';
import { useOnline } from '@/hooks/useOnline';
import { useUpload } from '@/hooks/useUpload';
import { sourcesFor } from '@/lib/filePicker';
import { useT } from '@/lib/i18n';
import type { FileSource } from '@/lib/pickedFile';

const sourceIcons = {
  camera: 'camera-outline',
  photos: 'images-outline',
  files: 'folder-open-outline',
} as const;

type Props = {
  kind: FileKind;
  /** Names the file that is already there. */
  current?: string;
  error?: string;
  onUploaded: (file: UploadedFile) => void;
};

export function UploadField({ kind, current, error, onUploaded }: Props) {
  const t = useT();
  const online = useOnline();
  const upload = useUpload(kind, onUploaded);
  const [choosing, setChoosing] = useState(false);
  const sources = sourcesFor(kind);
  const file = t(`account.${kind}`);
  const done = !!current && !upload.busy;
  const status = upload.busy
    ? t('account.uploading', { percent: upload.percent })
    : current || t(`account.${kind}Hint`);

  function pick(source: FileSource) {
    setChoosing(false);
    upload.pick(source);
  }

  return (
    <View testID={`upload-${kind}`} style={styles.field}>
      <Pressable
        role="button"
        aria-label={t(current ? 'account.replaceFile' : 'account.addFile', { file })}
        accessibilityHint={status}
        disabled={upload.busy || !online}
        onPress={() => (sources.length > 1 ? setChoosing(!choosing) : pick('files'))}
        style={({ pressed }) => [
          styles.target,
          done && styles.filled,
          (pressed || !online) && { opacity: 0.7 },
        ]}
      >
        <Icon
          name={done ? 'checkmark-circle' : 'cloud-upload-outline'}
          size={28}
          color={done ? colors.success : colors.muted}
        />
        <View style={styles.words}>
          <Txt kind="heading">{file}</Txt>
          <Txt kind="small" color={colors.muted} numberOfLines={3} aria-live="polite">
            {status}
          </Txt>
          {upload.busy && <View style={[styles.meter, { width: `${upload.percent}%` }]} />}
        </View>
        {done && (
          <Txt kind="label" color={colors.brand}>
            {t('account.replace')}
          </Txt>
        )}
      </Pressable>
      {/* Inline, because iOS can't present a picker while a sheet is sliding away. */}
      {choosing &&
        sources.map((source) => (
          <Button
            key={source}
            label={t(`account.${source}`)}
            icon={sourceIcons[source]}
            kind="outlined"
            size="small"
            onPress={() => pick(source)}
          />
        ))}
      {upload.cameraDenied && (
        <Notice tone="waiting" icon="lock-closed-outline" text={t('account.cameraDenied')}>
          <Button label={t('account.files')} size="small" onPress={() => pick('files')} />
          <Button
            label={t('account.openSettings')}
            kind="outlined"
            size="small"
            onPress={Linking.openSettings}
          />
        </Notice>
      )}
      <FieldError message={upload.busy ? undefined : (upload.error ?? error)} />
      {upload.retry && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          kind="outlined"
          size="small"
          onPress={upload.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    backgroundColor: colors.field,
  },
  filled: { borderStyle: 'solid', backgroundColor: colors.card },
  words: { flex: 1 },
  meter: { height: 6, marginTop: space.xs, borderRadius: corner.round, backgroundColor: colors.brand },
});
