import type { Page } from '@/domain/api/common';
import type { Block, NewReport } from '@/domain/api/safety';
import { http } from '@/lib/http';

export const sendReport = (report: NewReport) => http.post('/reports', report);

export const blockUser = (blockedId: string) => http.post('/blocks', { blockedId });

export const unblockUser = (blockedId: string) => http.delete(`/blocks/${encodeURIComponent(blockedId)}`);

export async function listBlocks(cursor: string | undefined, signal: AbortSignal) {
  const { data } = await http.get<Page<Block>>('/blocks', { params: { cursor }, signal });
  return { ...data, items: data.items.map((block) => ({ ...block, id: block.blockedId })) };
}
