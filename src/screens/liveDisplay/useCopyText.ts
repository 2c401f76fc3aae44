import { setStringAsync } from 'expo-clipboard';

import { useShowToast } from '@/context/ToastContext';

/** Returns a function that copies `text` and then shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const showToast = useShowToast();

  return async (text, confirmation) => {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? confirmation : 'Couldn’t copy. Select the link and copy it by hand.');
  };
}
