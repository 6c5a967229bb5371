export const INPUT_TEXT_CLASSES = 'min-w-0 flex-1 font-regular text-[16px] text-primary';

/** Returns the classes of the bordered box around a text input or a selected value. */
export function getFieldBoxClasses({ hasError, isFocused = false }) {
  const idleBorder = isFocused ? 'border-accent' : 'border-border';
  const border = hasError ? 'border-danger' : idleBorder;
  return `min-h-12 flex-row items-center rounded-xl border-[1.5px] bg-inset ${border}`;
}
