/**
 * Evidence of which column or word of a pasted list holds the first names, in lower case without accents.
 * It is counted over a whole list, and no name needs to be here to be read.
 */
export const COMMON_FIRST_NAMES: ReadonlySet<string> = new Set(
  `aaliyah aarav aaron abigail ada adam aiden aisha alejandro alex alexander alfie alice amara amelia amina amir amy ana
  ananya andrew ann anna anne aoife archie aria arjun arlo arthur ava ben benjamin bella caleb camila carlos charlie charlotte
  chloe daisy daniel david diego dylan eleanor elena eli elijah elizabeth ella ellie elsie emilia emily emma eric erin
  esme ethan eva evelyn evie ezra fatima felix finley finn florence freddie freya gabriel george grace hannah harper
  harry henry holly hugo ibrahim imogen isaac isabel isabella isla ivy jack jacob jake james jane jasmine jayden jessica
  joe john jonas jose joseph joshua juan jude julia kai katie kofi laura layla lea leah lena leo leon levi liam lily
  logan lola louis louise luca lucas lucia lucy luis lukas luke luna maisie maria marie mary maryam mateo matilda matthew max
  maya mei mia michael mila millie mohamed mohammed molly muhammad nathan niamh nina noah noor nora oliver olivia
  ollie omar oscar pablo paul pedro penelope phoebe poppy priya reuben rohan rose rosie ruby ryan sam samuel santiago sara sarah
  scarlett sebastian sienna sofia sophia sophie stella teddy theo theodore thomas toby tom tommy valentina victoria
  violet william willow yusuf zachary zainab zara zoe`.split(/\s+/),
);
