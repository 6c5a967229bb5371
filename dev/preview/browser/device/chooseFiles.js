/** Opens the browser's file dialog, and resolves to the chosen files. */
export function chooseFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...inputProperties,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
