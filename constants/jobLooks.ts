import type { JobType } from '@/domain/jobTypes';

export const jobLooks: Record<JobType, { emoji: string; hue: string }> = {
  cafe: { emoji: '☕', hue: '#9F6607' },
  bar_restaurant: { emoji: '🍽️', hue: '#BB5005' },
  shop: { emoji: '🛍️', hue: '#7E4AF5' },
  hostel: { emoji: '🛎️', hue: '#047C91' },
  event: { emoji: '🎪', hue: '#D51675' },
  tutoring: { emoji: '📚', hue: '#1066F4' },
  childcare: { emoji: '🧸', hue: '#487957' },
  other: { emoji: '💼', hue: '#686F7D' },
};
