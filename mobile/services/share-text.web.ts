/** A phone's browser has a share sheet, which reaches the crew's chat. On a desktop the text is copied. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  if (matchMedia('(pointer: coarse)').matches && 'share' in navigator) {
    await navigator.share({ text: message }).catch((error: unknown) => {
      const wasClosed = error instanceof DOMException && error.name === 'AbortError';
      if (!wasClosed) throw error;
    });
    return 'offered';
  }
  await navigator.clipboard.writeText(message);
  return 'copied';
}
