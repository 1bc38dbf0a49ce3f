export const copyText = (text) => navigator.clipboard.writeText(text);

export async function shareText(text) {
  if (!navigator.share) {
    return false;
  }
  try {
    await navigator.share({text});
  } catch (error) {
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
  return true;
}
