import antenna from '../../../assets/illustrations/antenna.webp';
import beer from '../../../assets/illustrations/beer.webp';
import bell from '../../../assets/illustrations/bell.webp';
import burger from '../../../assets/illustrations/burger.webp';
import cake from '../../../assets/illustrations/cake.webp';
import calendar from '../../../assets/illustrations/calendar.webp';
import camera from '../../../assets/illustrations/camera.webp';
import card from '../../../assets/illustrations/card.webp';
import cheese from '../../../assets/illustrations/cheese.webp';
import chicken from '../../../assets/illustrations/chicken.webp';
import cocktail from '../../../assets/illustrations/cocktail.webp';
import coffee from '../../../assets/illustrations/coffee.webp';
import coin from '../../../assets/illustrations/coin.webp';
import croissant from '../../../assets/illustrations/croissant.webp';
import curry from '../../../assets/illustrations/curry.webp';
import dumpling from '../../../assets/illustrations/dumpling.webp';
import envelope from '../../../assets/illustrations/envelope.webp';
import fish from '../../../assets/illustrations/fish.webp';
import flatbread from '../../../assets/illustrations/flatbread.webp';
import friedEgg from '../../../assets/illustrations/fried-egg.webp';
import fries from '../../../assets/illustrations/fries.webp';
import gift from '../../../assets/illustrations/gift.webp';
import heart from '../../../assets/illustrations/heart.webp';
import iceCream from '../../../assets/illustrations/ice-cream.webp';
import key from '../../../assets/illustrations/key.webp';
import magnifier from '../../../assets/illustrations/magnifier.webp';
import megaphone from '../../../assets/illustrations/megaphone.webp';
import noodles from '../../../assets/illustrations/noodles.webp';
import pan from '../../../assets/illustrations/pan.webp';
import pancakes from '../../../assets/illustrations/pancakes.webp';
import party from '../../../assets/illustrations/party.webp';
import pasta from '../../../assets/illustrations/pasta.webp';
import pie from '../../../assets/illustrations/pie.webp';
import pizza from '../../../assets/illustrations/pizza.webp';
import plate from '../../../assets/illustrations/plate.webp';
import receipt from '../../../assets/illustrations/receipt.webp';
import salad from '../../../assets/illustrations/salad.webp';
import sandwich from '../../../assets/illustrations/sandwich.webp';
import serviceBell from '../../../assets/illustrations/service-bell.webp';
import shawarma from '../../../assets/illustrations/shawarma.webp';
import shrimp from '../../../assets/illustrations/shrimp.webp';
import softDrink from '../../../assets/illustrations/soft-drink.webp';
import soup from '../../../assets/illustrations/soup.webp';
import star from '../../../assets/illustrations/star.webp';
import steak from '../../../assets/illustrations/steak.webp';
import sushi from '../../../assets/illustrations/sushi.webp';
import taco from '../../../assets/illustrations/taco.webp';
import takeaway from '../../../assets/illustrations/takeaway.webp';
import teapot from '../../../assets/illustrations/teapot.webp';
import wine from '../../../assets/illustrations/wine.webp';

export const illustrations = {
  antenna,
  beer,
  bell,
  burger,
  cake,
  calendar,
  camera,
  card,
  cheese,
  chicken,
  cocktail,
  coffee,
  coin,
  croissant,
  curry,
  dumpling,
  envelope,
  fish,
  flatbread,
  friedEgg,
  fries,
  gift,
  heart,
  iceCream,
  key,
  magnifier,
  megaphone,
  noodles,
  pan,
  pancakes,
  party,
  pasta,
  pie,
  pizza,
  plate,
  receipt,
  salad,
  sandwich,
  serviceBell,
  shawarma,
  shrimp,
  softDrink,
  soup,
  star,
  steak,
  sushi,
  taco,
  takeaway,
  teapot,
  wine,
};

export type IllustrationName = keyof typeof illustrations;
