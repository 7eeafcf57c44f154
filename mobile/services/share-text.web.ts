/** Desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
