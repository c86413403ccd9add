const RULE = `[style*='display: none']:has(style.keep-measured) { display: flex !important; visibility: hidden }`;

/**
 * The navigators hide a covered screen with `display: none`. FlashList then measures every row as
 * empty and loses its place, so the screen that holds this stays laid out, though invisible.
 */
export const KeepMeasured = () => <style className="keep-measured">{RULE}</style>;
