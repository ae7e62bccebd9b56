import { openBrowserAsync } from 'expo-web-browser';
import { useCreateFileTicketMutation } from '../../api/files';
import { API_URL } from '../../services/api-url';
import { showErrorToast } from '../../services/feedback';

/** A browser cannot send the bearer header, so the file opens with a short-lived ticket. */
export function useOpenInBrowser(): (path: string) => Promise<void> {
  const [createTicket] = useCreateFileTicketMutation();
  return async (path) => {
    try {
      const { url } = await createTicket(path).unwrap();
      await openBrowserAsync(API_URL + url);
    } catch (error) {
      showErrorToast(error);
    }
  };
}
