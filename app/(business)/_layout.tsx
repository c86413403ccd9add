import { RoleTabs } from '@/components/navigation/RoleTabs';
import { StageGuard } from '@/components/navigation/StageGuard';

export default function BusinessLayout() {
  return (
    <StageGuard allow={['business']}>
      <RoleTabs side="business" />
    </StageGuard>
  );
}
