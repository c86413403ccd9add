/** A banner replaces an earlier one with the same `id`. Tapping it opens `path`. */
export type Banner = { id: string; title: string; body: string; path: string };

/** The device's own notifications. */
export type Tray = {
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  show(banner: Banner): Promise<void>;
  onTap(open: (path: string) => void): () => void;
  clear(): Promise<void>;
  canOfferPermission(): boolean;
  /** Opens the place where the user can allow notifications. */
  offerPermission(): Promise<unknown>;
};
