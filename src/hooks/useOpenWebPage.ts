import { useLinking } from './useLinking';
import { type RouteParams, useAppNavigation } from '../navigation/routes';
import { isHttpsUrl } from '../services/isHttpsUrl';

/** Android's web view downloads a PDF and stays blank. */
const PDF_URL_PATTERN = /\.pdf($|[?#])/i;

/** Opens a page in the app, or in the system browser when the app cannot show it. */
export function useOpenWebPage(): (page: RouteParams['ReviewPage']) => void {
  const navigation = useAppNavigation();
  const { openUrl } = useLinking();

  return function openWebPage(page) {
    if (isHttpsUrl(page.url) && !PDF_URL_PATTERN.test(page.url)) {
      navigation.navigate('ReviewPage', page);
    } else {
      openUrl(page.url, "Couldn't open a browser");
    }
  };
}
