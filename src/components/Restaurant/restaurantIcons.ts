import type { RestaurantKind } from '@noshwheel/contract';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Donut from 'lucide-react-native/icons/donut';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Hamburger from 'lucide-react-native/icons/hamburger';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Soup from 'lucide-react-native/icons/soup';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';

import type { ColorToken } from '../../theme';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { getNameKey } from '../../utils/text/nameMatching';
import type { IconComponent } from '../UI/Icon';

interface RestaurantIcon {
  icon: IconComponent;
  tint: ColorToken;
}

/** The sources' category titles are free text. The first pattern that matches a title applies. */
const CUISINE_ICONS: [pattern: RegExp, icon: IconComponent, tint: ColorToken][] = [
  [/pizz/, Pizza, 'redTint'],
  [/burger|fast food|hot dog|^american|^diner/, Hamburger, 'orangeTint'],
  [/sandwich|^deli|cheesesteak|wraps|kosher|jewish/, Sandwich, 'tealTint'],
  [/chicken|wings|southern|soul food/, Drumstick, 'orangeTint'],
  [/ice cream|gelato|frozen|shaved ice/, IceCreamCone, 'purpleTint'],
  [/donut|doughnut|bagel|pretzel/, Donut, 'redTint'],
  [/bubble tea|boba|juice|smoothie/, CupSoda, 'purpleTint'],
  [/coffee|\bcafes?\b|\btea\b/, Coffee, 'orangeTint'],
  [/breakfast|brunch|pancake|waffle/, EggFried, 'purpleTint'],
  [/baker|pastr|patisserie|crepe/, Croissant, 'orangeTint'],
  [/dessert|cake|cookie|chocolat/, CakeSlice, 'purpleTint'],
  [/sushi|japanese|poke/, Fish, 'tealTint'],
  [/seafood|fish|oyster|lobster|cajun|creole/, Shrimp, 'redTint'],
  [/salad|vegan|vegetarian|health|organic|acai/, Salad, 'tealTint'],
  [/wine|tapas|cocktail|spanish|portuguese/, Wine, 'redTint'],
  [/\bbars?\b|pubs?\b|brew|beer|irish|german/, Beer, 'orangeTint'],
  [/steak|brazilian|argentin/, Beef, 'redTint'],
  [/barbe[cq]ue|bbq|grill|kebab|korean/, Flame, 'orangeTint'],
  [/mexican|tex-mex|taco|burrito|latin|peruvian|colombian|salvador|venezuel/, Bean, 'redTint'],
  [/chinese|cantonese|sichuan|szechuan|taiwanese|dim sum|dumpling|hot ?pot/, Soup, 'redTint'],
  [/asian|thai|vietnamese|ramen|noodle|soup|burmese|filipino|malaysian/, Soup, 'purpleTint'],
  [/indian|pakistani|nepal|curry|ethiopian|african|moroccan|afghan/, CookingPot, 'orangeTint'],
  [/mediterranean|greek|middle eastern|turkish|lebanese|persian|arab|falafel/, Citrus, 'tealTint'],
  [/italian|pasta|french|bistro|european/, ChefHat, 'tealTint'],
  [/hawaiian|caribbean|cuban|jamaican/, TreePalm, 'tealTint'],
];

const KIND_ICONS: Record<RestaurantKind, RestaurantIcon> = {
  meal: { icon: Utensils, tint: 'purpleTint' },
  coffee: { icon: Coffee, tint: 'orangeTint' },
  dessert: { icon: CakeSlice, tint: 'purpleTint' },
};

/** Returns the icon of the first cuisine that has one, or else of the first kind. */
export function getRestaurantIcon(restaurant: RestaurantSnapshot): RestaurantIcon {
  for (const title of restaurant.categoryTitles.map(getNameKey)) {
    const row = CUISINE_ICONS.find(([pattern]) => pattern.test(title));
    if (row) {
      const [, icon, tint] = row;
      return { icon, tint };
    }
  }
  const [kind = 'meal'] = restaurant.source === 'found' ? restaurant.kinds : [];
  return KIND_ICONS[kind];
}
