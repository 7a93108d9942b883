import { Platform } from 'react-native';

import { createDirectionsUrl, createMapsSearchUrl } from '../../utils/restaurant/directionsUrl';
import { createPhoneUrl, formatPhoneNumber } from '../../utils/restaurant/phoneNumber';
import {
  getHostName,
  getReviewPageUrl,
  getWebsiteUrl,
} from '../../utils/restaurant/restaurantLinks';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { useLinking } from '../useLinking';
import { useOpenWebPage } from '../useOpenWebPage';

export interface RestaurantLink {
  /** Where the link goes: a phone number, a host name or an app. */
  targetName: string;
  open: () => void;
}

type LinkName = 'directions' | 'phone' | 'menu' | 'website' | 'reviewPage' | 'mapsSearch';

/** A link that the restaurant lacks is null. */
export function useRestaurantLinks(
  restaurant: RestaurantSnapshot,
): Record<LinkName, RestaurantLink | null> {
  const openWebPage = useOpenWebPage();
  const { openUrl } = useLinking();
  const record = restaurant.source === 'found' ? restaurant : null;

  function createMapsLink(url: string | null): RestaurantLink | null {
    if (url === null) {
      return null;
    }
    return { targetName: 'Maps', open: () => openUrl(url, "Couldn't open a maps app") };
  }

  function createPhoneLink(phone: string | null): RestaurantLink | null {
    if (phone === null) {
      return null;
    }
    const targetName = formatPhoneNumber(phone);
    return {
      targetName,
      open: () => openUrl(createPhoneUrl(phone), `Couldn't call ${targetName}`),
    };
  }

  function createWebLink(url: string | null): RestaurantLink | null {
    if (url === null) {
      return null;
    }
    return {
      targetName: getHostName(url),
      open: () => openWebPage({ title: restaurant.name, url }),
    };
  }

  return {
    directions: createMapsLink(createDirectionsUrl(restaurant, Platform)),
    mapsSearch: createMapsLink(createMapsSearchUrl(restaurant, Platform)),
    phone: record && createPhoneLink(record.phone),
    menu: record && createWebLink(record.menuUrl),
    website: record && createWebLink(getWebsiteUrl(record)),
    reviewPage: record && createWebLink(getReviewPageUrl(record)),
  };
}
