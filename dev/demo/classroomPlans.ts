import type { ClassroomPlan } from './createClassroom';

const REWARDS = [
  { name: 'Sticker', cost: 5, icon: 'star-outline' },
  { name: 'Line leader', cost: 10, icon: 'flag-outline' },
  { name: 'Choose the story', cost: 15, icon: 'book-outline' },
  { name: 'Sit with a friend', cost: 20, icon: 'people-outline' },
  { name: 'Extra art time', cost: 25, icon: 'color-palette-outline' },
  { name: 'Slipper day', cost: 30, icon: 'footsteps-outline' },
];

export const CLASS_4B: ClassroomPlan = {
  name: '4B',
  nicknames: [
    'Ana Aisha Ben Alfie Amara Alexandria-Josephine Amir Finn Freya Noah Dev Chloe Elsie',
    'Jonah Isla Theo Sam Olive Hugo Leo Kai Rosa Maya Priya Zara Yusuf',
  ].flatMap((line) => line.split(' ')),
  groupNames: ['Oak', 'Birch', 'Willow', 'Rowan', 'Alder', 'Hazel'],
  rewards: REWARDS,
};

export const CLASS_5A: ClassroomPlan = {
  name: '5A',
  nicknames: [
    'Uma George Luca Ruby Eli Jack Oscar Ada Hana Mila Callum Esme Jia Poppy Cerys',
    'Idris Bella Archie Farah Layla Ravi Daisy Ivy Omar Abdul Nia Seb Tilly Will Zoe',
  ].flatMap((line) => line.split(' ')),
  groupNames: ['Foxes', 'Owls', 'Badgers', 'Otters', 'Hares'],
  rewards: REWARDS.slice(0, 4),
};

export const FOREST_CLUB: ClassroomPlan = {
  name: 'Forest Club',
  nicknames: 'Arlo Beth Cai Dara Emil Faye Gus Hattie Imran Juno Kit Lottie'.split(' '),
};
