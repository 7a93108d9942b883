import type { CategoryAlias } from '@noshwheel/contract';
import Beef from 'lucide-react-native/icons/beef';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hamburger from 'lucide-react-native/icons/hamburger';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Leaf from 'lucide-react-native/icons/leaf';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Soup from 'lucide-react-native/icons/soup';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Utensils from 'lucide-react-native/icons/utensils';

import { CATEGORY_TINTS } from '../../theme';
import type { IconComponent } from '../UI/Icon';

interface CategoryIcon {
  icon: IconComponent;
  tint: string;
}

const { red, teal, purple, orange } = CATEGORY_TINTS;

const CATEGORY_ICONS: Record<CategoryAlias, CategoryIcon> = {
  asian: { icon: Soup, tint: purple },
  barbeque: { icon: Beef, tint: red },
  burgers: { icon: Hamburger, tint: orange },
  cajun: { icon: Shrimp, tint: orange },
  chinese: { icon: Soup, tint: red },
  crepes: { icon: Croissant, tint: orange },
  dessert: { icon: IceCreamCone, tint: purple },
  hawaiian: { icon: TreePalm, tint: teal },
  indian: { icon: CookingPot, tint: orange },
  italian: { icon: ChefHat, tint: teal },
  japanese: { icon: Fish, tint: purple },
  korean: { icon: CookingPot, tint: purple },
  kosher: { icon: Sandwich, tint: purple },
  mexican: { icon: Flame, tint: orange },
  pizza: { icon: Pizza, tint: red },
  sushi: { icon: Fish, tint: teal },
  thai: { icon: Soup, tint: teal },
  vegan: { icon: Leaf, tint: teal },
  vegetarian: { icon: Salad, tint: teal },
  waffles: { icon: Grid3x3, tint: orange },
};

/** These often accompany a more specific category, whose icon says more. */
const BROAD_CATEGORIES: CategoryAlias[] = ['asian', 'italian', 'kosher', 'vegan', 'vegetarian'];

export function getCategoryIcon(aliases: CategoryAlias[]): CategoryIcon {
  const alias = aliases.find(candidate => !BROAD_CATEGORIES.includes(candidate)) ?? aliases[0];
  return alias ? CATEGORY_ICONS[alias] : { icon: Utensils, tint: purple };
}
