import type { ReactNode } from 'react';

import { colors } from '@/constants/theme';
import { useT } from '@/lib/i18n';

import { Txt } from './Txt';
import { Button } from './Button';
import { ButtonRow, sharedWidth } from './ButtonRow';
import { Sheet } from './Sheet';

type Props = {
  open: boolean;
  title: string;
  text?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  danger,
  busy,
  disabled,
  children,
  ...sheet
}: Props) {
  const t = useT();
  const footer = (
    <ButtonRow>
      <Button label={t('common.cancel')} kind="outlined" onPress={sheet.onClose} style={sharedWidth} />
      <Button
        label={confirmLabel}
        kind={danger ? 'danger' : 'filled'}
        onPress={onConfirm}
        busy={busy}
        disabled={disabled}
        style={sharedWidth}
      />
    </ButtonRow>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {text ? <Txt color={colors.secondary}>{text}</Txt> : null}
      {children}
    </Sheet>
  );
}
