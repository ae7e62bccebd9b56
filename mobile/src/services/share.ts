import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** False in most desktop browsers. */
export const hasShareSheet = Platform.OS !== 'web' || 'share' in navigator;

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects with AbortError when its share sheet is dismissed.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}
