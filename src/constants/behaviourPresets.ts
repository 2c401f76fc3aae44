import type { Behaviour } from '@/domain/types';

export type BehaviourTemplate = Pick<Behaviour, 'name' | 'points' | 'icon'>;

export interface BehaviourPreset {
  id: string;
  name: string;
  behaviours: BehaviourTemplate[];
}

export const DEFAULT_BEHAVIOUR_PRESET: BehaviourPreset = {
  id: 'everyday',
  name: 'Everyday classroom',
  behaviours: [
    { name: 'Kindness', points: 2, icon: 'heart' },
    { name: 'Listening', points: 1, icon: 'ear' },
    { name: 'Teamwork', points: 2, icon: 'people' },
    { name: 'Great effort', points: 3, icon: 'rocket' },
    { name: 'Bright idea', points: 2, icon: 'bulb' },
    { name: 'Tidying up', points: 1, icon: 'sparkles' },
  ],
};

/** The six icons of a set have six different colours, so that its behaviours are told apart at a glance. */
export const BEHAVIOUR_PRESETS: BehaviourPreset[] = [
  DEFAULT_BEHAVIOUR_PRESET,
  {
    id: 'growth-mindset',
    name: 'Growth mindset',
    behaviours: [
      { name: 'Having a go', points: 1, icon: 'hand-left' },
      { name: 'Asking why', points: 1, icon: 'help-circle' },
      { name: 'Keeping going', points: 2, icon: 'footsteps' },
      { name: 'Using feedback', points: 2, icon: 'chatbubbles' },
      { name: 'Helping out', points: 2, icon: 'leaf' },
      { name: 'Personal best', points: 3, icon: 'ribbon' },
    ],
  },
  {
    id: 'early-years',
    name: 'Early years',
    behaviours: [
      { name: 'Sharing', points: 1, icon: 'gift' },
      { name: 'Kind hands', points: 1, icon: 'hand-left' },
      { name: 'Good sitting', points: 1, icon: 'happy' },
      { name: 'Lining up', points: 1, icon: 'walk' },
      { name: 'Taking turns', points: 1, icon: 'time' },
      { name: 'Trying new things', points: 2, icon: 'star' },
    ],
  },
  {
    id: 'school-values',
    name: 'School values',
    behaviours: [
      { name: 'Respect', points: 2, icon: 'ear' },
      { name: 'Honesty', points: 2, icon: 'shield-checkmark' },
      { name: 'Kindness', points: 2, icon: 'heart' },
      { name: 'Courage', points: 3, icon: 'rocket' },
      { name: 'Including others', points: 2, icon: 'people' },
      { name: 'Responsibility', points: 2, icon: 'hand-left' },
    ],
  },
  {
    id: 'secondary',
    name: 'Secondary lessons',
    behaviours: [
      { name: 'Ready to learn', points: 1, icon: 'time' },
      { name: 'Joining in', points: 1, icon: 'chatbubbles' },
      { name: 'Staying focused', points: 1, icon: 'footsteps' },
      { name: 'Homework done', points: 2, icon: 'pencil' },
      { name: 'Leadership', points: 2, icon: 'shield-checkmark' },
      { name: 'Excellent work', points: 3, icon: 'trophy' },
    ],
  },
  {
    id: 'reading-writing',
    name: 'Reading and writing',
    behaviours: [
      { name: 'Reading at home', points: 2, icon: 'book' },
      { name: 'Reading aloud', points: 2, icon: 'chatbubbles' },
      { name: 'Wow word', points: 1, icon: 'sparkles' },
      { name: 'Neat writing', points: 1, icon: 'pencil' },
      { name: 'Editing my work', points: 2, icon: 'footsteps' },
      { name: 'Finishing a book', points: 5, icon: 'ribbon' },
    ],
  },
  {
    id: 'maths-science',
    name: 'Maths and science',
    behaviours: [
      { name: 'Good question', points: 1, icon: 'help-circle' },
      { name: 'Problem solving', points: 3, icon: 'extension-puzzle' },
      { name: 'Explaining why', points: 2, icon: 'chatbubbles' },
      { name: 'Testing an idea', points: 2, icon: 'flask' },
      { name: 'Working safely', points: 1, icon: 'shield-checkmark' },
      { name: 'Fixing a mistake', points: 2, icon: 'star' },
    ],
  },
  {
    id: 'sport-clubs',
    name: 'Sport and clubs',
    behaviours: [
      { name: 'Fair play', points: 2, icon: 'hand-left' },
      { name: 'Cheering others on', points: 2, icon: 'heart' },
      { name: 'Teamwork', points: 2, icon: 'people' },
      { name: 'Quick to get ready', points: 1, icon: 'time' },
      { name: 'Looking after kit', points: 1, icon: 'sparkles' },
      { name: 'Personal best', points: 3, icon: 'ribbon' },
    ],
  },
];
