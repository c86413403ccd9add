import type { IconName } from '@/components/ui/Icon';
import type { Status } from '@/domain/statuses';

type StatusLook = { edge: string; card: string; tile: string; text: string; icon: IconName };

export const statusLooks: Record<Status, StatusLook> = {
  applied: { edge: '#D97706', card: '#FFFBEB', tile: '#FEF3C7', text: '#A55A05', icon: 'time-outline' },
  shortlisted: {
    edge: '#2563EB',
    card: '#EFF6FF',
    tile: '#DBEAFE',
    text: '#1C5CEA',
    icon: 'checkmark-circle-outline',
  },
  interview: { edge: '#7C3AED', card: '#F5F3FF', tile: '#EDE9FE', text: '#7C3AED', icon: 'calendar-outline' },
  trial: { edge: '#0891B2', card: '#ECFEFF', tile: '#CFFAFE', text: '#077691', icon: 'briefcase-outline' },
  hired: { edge: '#16A34A', card: '#F0FDF4', tile: '#DCFCE7', text: '#117D39', icon: 'trophy-outline' },
  rejected: { edge: '#DC2626', card: '#FEF2F2', tile: '#FEE2E2', text: '#C92020', icon: 'warning-outline' },
  withdrawn: {
    edge: '#6B7280',
    card: '#F9FAFB',
    tile: '#F3F4F6',
    text: '#656C79',
    icon: 'close-circle-outline',
  },
};
