/** A process numbers its batches, and sends one at least this often, even an empty one. */
export const BEAT_MS = 500;

const SILENT_SWEEPS = 10;
const STARTING_SWEEPS = 4;

type Peer = { highest: number; heard: number; due: number; silentSweeps: number };

/**
 * Notices that events from another process never arrived: a number was skipped, or the process went silent
 * without a goodbye. Batches may overtake each other, so a skipped one has until the sweep after next.
 */
export function watchForMissedEvents() {
  const peers = new Map<string, Peer>();
  let sweeps = 0;

  return {
    hear(peerId: string, number: number) {
      // What a peer sent before this process started was meant for none of its sockets.
      const before = sweeps < STARTING_SWEEPS ? number - 1 : 0;
      const peer = peers.get(peerId) ?? { highest: 0, heard: before, due: 0, silentSweeps: 0 };
      peer.highest = Math.max(peer.highest, number);
      peer.heard += 1;
      peer.silentSweeps = 0;
      peers.set(peerId, peer);
    },

    forget: (peerId: string) => void peers.delete(peerId),

    /** Call once a beat. Reports each loss once. */
    sweep(): boolean {
      sweeps += 1;
      let missed = false;
      for (const [peerId, peer] of peers) {
        if (peer.heard >= peer.highest) peer.due = 0;
        else if (++peer.due > 1) {
          missed = true;
          peer.heard = peer.highest;
        }
        if (++peer.silentSweeps > SILENT_SWEEPS) {
          missed = true;
          peers.delete(peerId);
        }
      }
      return missed;
    },
  };
}
