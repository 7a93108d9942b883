import type { SampleCategory } from './listingTemplates';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const NAME_ADJECTIVES = splitWords(`
  Amber Blue Brass Bright Cedar Copper Coral Crimson Golden Grand Green Happy Hidden Humble Hungry
  Indigo Iron Ivory Jade Jolly Lazy Little Lucky Maple Merry Misty Noble Old Red Royal Rustic Salty
  Silver Sunny Twin Urban Velvet Violet Wild Wooden
`);

export const NAME_NOUNS = splitWords(`
  Acorn Anchor Badger Barrel Bear Bell Bridge Comet Crane Door Elm Ember Fern Fig Finch Fox Garden
  Gate Harbor Hare Heron Kettle Kite Ladle Lantern Lark Lemon Lotus Mill Moon Oak Olive Otter Owl
  Pepper Pine Plum River Spoon Willow
`);

export const STREET_NAMES = splitWords(`
  Alder Birch Canal Chestnut Church Front Grove Highland Lake Laurel Main Market Meadow Orchard Park
  Prospect Spring Summit Union Walnut
`);

export const STREET_SUFFIXES = ['St', 'Ave', 'Blvd', 'Rd'];

export const NAME_SUFFIXES_BY_CATEGORY: Record<SampleCategory, string[]> = {
  asian: ['Noodle Bar', 'Pho', 'Asian Kitchen'],
  barbeque: ['BBQ', 'Smokehouse', 'Rib Shack'],
  burgers: ['Burgers', 'Grill', 'Diner'],
  cajun: ['Gumbo', 'Cajun Kitchen', 'Po’ Boys'],
  chinese: ['Wok', 'Dumplings', 'Dim Sum'],
  coffee: ['Coffee', 'Espresso Bar', 'Roasters'],
  crepes: ['Crêperie', 'Crepes', 'Crepe Café'],
  dessert: ['Creamery', 'Sweets', 'Gelato'],
  hawaiian: ['Poke', 'Island Grill', 'Plate Lunch'],
  indian: ['Tandoor', 'Curry House', 'Masala'],
  italian: ['Trattoria', 'Osteria', 'Pasta'],
  japanese: ['Ramen', 'Izakaya', 'Udon'],
  korean: ['Bibimbap', 'Korean Grill', 'Tofu House'],
  kosher: ['Deli', 'Kosher Grill', 'Bagels'],
  mexican: ['Taqueria', 'Cantina', 'Tacos'],
  pizza: ['Pizza', 'Pizzeria', 'Slice Shop'],
  sushi: ['Sushi', 'Sushi Bar', 'Omakase'],
  thai: ['Thai', 'Thai Kitchen', 'Thai Bistro'],
  vegan: ['Greens', 'Vegan Café', 'Plant Kitchen'],
  vegetarian: ['Salads', 'Veggie Table', 'Bowls'],
  waffles: ['Waffles', 'Waffle Bar', 'Waffle Café'],
};
