// As on iOS, a refused prompt reads as an empty clipboard.
export const clipboard = { readText: () => navigator.clipboard.readText().catch(() => '') };
