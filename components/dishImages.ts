import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import soup from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import wrap from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import waffle from '@lobehub/fluent-emoji-3d/assets/1f9c7.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import cupcake from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import pie from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import drink from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import porridge from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import shrimp from '@lobehub/fluent-emoji-3d/assets/1f364.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import poultry from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import meat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import potato from '@lobehub/fluent-emoji-3d/assets/1f954.webp';
import vegetables from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import fruit from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import skillet from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import type { ImageSourcePropType } from 'react-native';
import type { Dish } from '../domain/dishes/dishKeywords';
import type { Tone } from './tones';

export const DISH_IMAGES: Record<Dish, { source: ImageSourcePropType; tone: Tone }> = {
  noodles: { source: noodles, tone: 'warning' },
  soup: { source: soup, tone: 'warning' },
  salad: { source: salad, tone: 'success' },
  pizza: { source: pizza, tone: 'primary' },
  pasta: { source: pasta, tone: 'primary' },
  curry: { source: curry, tone: 'warning' },
  taco: { source: taco, tone: 'warning' },
  wrap: { source: wrap, tone: 'success' },
  burger: { source: burger, tone: 'warning' },
  sandwich: { source: sandwich, tone: 'warning' },
  dumpling: { source: dumpling, tone: 'success' },
  sushi: { source: sushi, tone: 'success' },
  pancakes: { source: pancakes, tone: 'warning' },
  waffle: { source: waffle, tone: 'warning' },
  cookie: { source: cookie, tone: 'warning' },
  cupcake: { source: cupcake, tone: 'primary' },
  cake: { source: cake, tone: 'primary' },
  pie: { source: pie, tone: 'primary' },
  iceCream: { source: iceCream, tone: 'info' },
  bread: { source: bread, tone: 'primary' },
  drink: { source: drink, tone: 'success' },
  porridge: { source: porridge, tone: 'info' },
  rice: { source: rice, tone: 'success' },
  chocolate: { source: chocolate, tone: 'primary' },
  egg: { source: egg, tone: 'warning' },
  shrimp: { source: shrimp, tone: 'info' },
  fish: { source: fish, tone: 'info' },
  poultry: { source: poultry, tone: 'primary' },
  meat: { source: meat, tone: 'primary' },
  avocado: { source: avocado, tone: 'success' },
  potato: { source: potato, tone: 'primary' },
  vegetables: { source: vegetables, tone: 'success' },
  fruit: { source: fruit, tone: 'success' },
  skillet: { source: skillet, tone: 'warning' },
};
