import { WeekEditor, type WeekEditorProps } from './WeekEditor';
import { WeekPicture, type WeekPictureProps } from './WeekPicture';

/** With `onChange`, an editor that fills the screen. Without it, a small picture with any `shifts` laid over it. */
export function AvailabilityGrid(props: WeekEditorProps | WeekPictureProps) {
  return 'onChange' in props ? <WeekEditor {...props} /> : <WeekPicture {...props} />;
}
