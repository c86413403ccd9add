import { RoleTabs } from '@/components/navigation/RoleTabs';
import { StageGuard } from '@/components/navigation/StageGuard';

export default function StudentLayout() {
  return (
    <StageGuard allow={['student']}>
      <RoleTabs side="student" />
    </StageGuard>
  );
}
