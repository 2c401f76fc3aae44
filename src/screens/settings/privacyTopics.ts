import type { IconName } from '@/constants/icons';
import { RESTORE_PERIOD_DAYS } from '@/constants/limits';
import type { AccentName } from '@/theme/accents';

interface PrivacyTopic {
  title: string;
  icon: IconName;
  accent: AccentName;
  paragraphs: string[];
}

/** The teachers' version of docs/privacy.md. Change both when a migration stores something new. */
export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    title: 'About your students',
    icon: 'happy-outline',
    accent: 'green',
    paragraphs: [
      'We keep a nickname, a creature, a table group, and the points and rewards you give, with their dates. An absence is erased after two days.',
      'There are no student accounts, photos, emails or parent contacts. A pasted class list is read on your device, and only the nicknames you confirm are saved.',
    ],
  },
  {
    title: 'About you',
    icon: 'person-outline',
    accent: 'blue',
    paragraphs: [
      'We keep your name, email, time zone, sounds and plan, the classes you set up, and the addresses you invite.',
      'Your password is stored only in a scrambled form that can’t be read back. Tallywood never sees your card details.',
    ],
  },
  {
    title: 'Who can see a class',
    icon: 'eye-outline',
    accent: 'purple',
    paragraphs: [
      'You and the co-teachers you invite. Anyone with the live display link sees nicknames, creatures and totals only, and the class owner can replace that link at any time.',
    ],
  },
  {
    title: 'On this device',
    icon: 'phone-portrait-outline',
    accent: 'teal',
    paragraphs: [
      'A copy of your classes lets you work offline. Signing out removes it.',
      'The noise meter only measures how loud the room is. No sound is kept or sent anywhere.',
    ],
  },
  {
    title: 'Deleting',
    icon: 'trash-outline',
    accent: 'orange',
    paragraphs: [
      `A deleted student or class can be restored for ${RESTORE_PERIOD_DAYS} days, and is then erased.`,
      'Deleting your account erases it and the classes you own at once. Points you gave in other teachers’ classes stay, without your name.',
    ],
  },
];
