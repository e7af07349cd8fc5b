// Fluent Emoji by Microsoft (MIT). After adding one, run `npm run generate:assets`.
import type { PetSummary, ProviderCard } from '@/api/generated';

export const ILLUSTRATIONS = {
  cat: require('../../assets/illustrations/cat.webp'),
  dog: require('../../assets/illustrations/dog.webp'),
  poodle: require('../../assets/illustrations/poodle.webp'),
  guideDog: require('../../assets/illustrations/guide-dog.webp'),
  blackCat: require('../../assets/illustrations/black-cat.webp'),
  catFace: require('../../assets/illustrations/cat-face.webp'),
  dogFace: require('../../assets/illustrations/dog-face.webp'),
  parrot: require('../../assets/illustrations/parrot.webp'),
  rabbit: require('../../assets/illustrations/rabbit.webp'),
  hamster: require('../../assets/illustrations/hamster.webp'),
  turtle: require('../../assets/illustrations/turtle.webp'),
  fish: require('../../assets/illustrations/tropical-fish.webp'),
  paws: require('../../assets/illustrations/paw-prints.webp'),
  stethoscope: require('../../assets/illustrations/stethoscope.webp'),
  bags: require('../../assets/illustrations/shopping-bags.webp'),
  scissors: require('../../assets/illustrations/scissors.webp'),
  house: require('../../assets/illustrations/house-with-garden.webp'),
  van: require('../../assets/illustrations/minibus.webp'),
  ball: require('../../assets/illustrations/tennis.webp'),
  bubbles: require('../../assets/illustrations/bubbles.webp'),
  yarn: require('../../assets/illustrations/yarn.webp'),
  bone: require('../../assets/illustrations/bone.webp'),
  cannedFood: require('../../assets/illustrations/canned-food.webp'),
  plug: require('../../assets/illustrations/electric-plug.webp'),
  magnifier: require('../../assets/illustrations/magnifying-glass-tilted-left.webp'),
  envelope: require('../../assets/illustrations/incoming-envelope.webp'),
  worldMap: require('../../assets/illustrations/world-map.webp'),
  pin: require('../../assets/illustrations/round-pushpin.webp'),
  heart: require('../../assets/illustrations/green-heart.webp'),
  star: require('../../assets/illustrations/glowing-star.webp'),
  crown: require('../../assets/illustrations/crown.webp'),
  sparkles: require('../../assets/illustrations/sparkles.webp'),
  purse: require('../../assets/illustrations/purse.webp'),
  coin: require('../../assets/illustrations/coin.webp'),
  card: require('../../assets/illustrations/credit-card.webp'),
  calendar: require('../../assets/illustrations/spiral-calendar.webp'),
  clock: require('../../assets/illustrations/alarm-clock.webp'),
  bell: require('../../assets/illustrations/bell.webp'),
  speech: require('../../assets/illustrations/speech-balloon.webp'),
  camera: require('../../assets/illustrations/camera.webp'),
  clapper: require('../../assets/illustrations/clapper-board.webp'),
  package: require('../../assets/illustrations/package.webp'),
  cart: require('../../assets/illustrations/shopping-cart.webp'),
  store: require('../../assets/illustrations/convenience-store.webp'),
  scooter: require('../../assets/illustrations/motor-scooter.webp'),
  syringe: require('../../assets/illustrations/syringe.webp'),
  shield: require('../../assets/illustrations/shield.webp'),
  check: require('../../assets/illustrations/check-mark-button.webp'),
  clipboard: require('../../assets/illustrations/clipboard.webp'),
  party: require('../../assets/illustrations/party-popper.webp'),
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
export type Species = PetSummary['species'];
export type Category = ProviderCard['category'];

export const SPECIES_ILLUSTRATIONS: Record<Species, IllustrationName> = {
  cat: 'cat',
  dog: 'dog',
  bird: 'parrot',
  rabbit: 'rabbit',
  rodent: 'hamster',
  reptile: 'turtle',
  fish: 'fish',
  other: 'paws',
};

export const CATEGORY_ILLUSTRATIONS: Record<Category, IllustrationName> = {
  clinic: 'stethoscope',
  shop: 'bags',
  grooming: 'scissors',
  boarding: 'house',
  training: 'guideDog',
  transport: 'van',
};

/** The animals that an illustrated cover of each category can show. */
export const COVER_SUBJECTS: Record<Category, IllustrationName[]> = {
  clinic: ['rabbit', 'dog', 'cat', 'catFace', 'dogFace', 'parrot'],
  shop: ['fish', 'hamster', 'catFace', 'parrot', 'dogFace', 'turtle'],
  grooming: ['poodle', 'catFace', 'dogFace', 'blackCat'],
  boarding: ['cat', 'dog', 'blackCat', 'rabbit'],
  training: ['dogFace', 'bone', 'poodle'],
  transport: ['dogFace', 'catFace', 'dog'],
};

export const ALL_SPECIES = Object.keys(SPECIES_ILLUSTRATIONS) as Species[];
export const ALL_CATEGORIES = Object.keys(CATEGORY_ILLUSTRATIONS) as Category[];
