export type Events = ReturnType<typeof createEvents>;

/** What services tell connected clients, once their change is committed. */
export function createEvents() {
  return {
    closeSockets(_target: { userId: string; sessionId?: string }) {},
  };
}
