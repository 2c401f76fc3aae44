import type { Page } from '@playwright/test';

import type { Classroom } from '@/domain/types';

/** 60 nicknames, among them the longest allowed, the widest letters and other scripts. */
export const FULL_CLASS_NICKNAMES =
  `Alexandria-Josephine,Mohammed Abdurrahman,Oluwatimilehinadeola,WILLIAM,Zoë,美咲,محمد,Ναταλία,
Abdul,Ada,Aisha,Alfie,Amara,Amir,Archie,Bella,Callum,Cerys,Charlotte,Chloe,Daisy,Dev,Eli,Elsie,Esme,Farah,Finn,Freya,
George,Hana,Hugo,Idris,Isabella,Isla,Ivy,Jack,Jia,Jonah,Kai,Layla,Leo,Luca,Maya,Mila,Nia,Noah,Olive,Omar,Oscar,Poppy,
Priya,Ravi,Rosa,Ruby,Sebastian,Theo,Tilly,Uma,Will,Yusuf`.split(/,\s*/);

export async function openDisplay(page: Page, classroom: Classroom) {
  await page.goto(`/live/${classroom.displayToken}`);
  await page.getByRole('listitem').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
}

export function getPill(page: Page, nickname: string) {
  return page.getByRole('listitem').filter({ hasText: nickname });
}

export function getPillTotal(page: Page, nickname: string) {
  return getPill(page, nickname).locator('.points');
}
