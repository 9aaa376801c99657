import { expect } from '@playwright/test';

const GIVEN_NAMES = [
  'Ramesh',
  'Sunita',
  'Vitthal',
  'Kavita',
  'Ganesh',
  'Meera',
  'Baban',
  'Asha',
  'Dilip',
  'Lata',
];
const MIDDLE_NAMES = [
  'Anand',
  'Bhimrao',
  'Dattatray',
  'Eknath',
  'Govind',
  'Hari',
  'Kisan',
  'Maruti',
  'Namdev',
  'Tukaram',
];
const SURNAMES = [
  'Patil',
  'Jadhav',
  'More',
  'Shinde',
  'Pawar',
  'Gaikwad',
  'Kale',
  'Kadam',
  'Chavan',
  'Thorat',
];
const VILLAGES = [
  'Shirur',
  'Pabal',
  'Nighoj',
  'Kendur',
  'Nhavare',
  'Malthan',
  'Ranjangaon',
  'Talegaon',
  'Karde',
  'Kawathe',
];
const IMPORT_TIMEOUT_MS = 120_000;

/** Returns a farmer whose member ID, phone number and pair of name and village are unique for `index`. */
function buildImportedFarmer(index) {
  const [givenIndex, surnameIndex, middleIndex, villageIndex] = [1, 10, 100, 1000].map(
    (divisor) => Math.floor(index / divisor) % 10,
  );
  const villageSuffix = index < 10_000 ? '' : ` ${Math.floor(index / 10_000) + 1}`;
  return {
    memberCode: `M-${String(index + 1).padStart(5, '0')}`,
    name: `${GIVEN_NAMES[givenIndex]} ${MIDDLE_NAMES[middleIndex]} ${SURNAMES[surnameIndex]}`,
    village: VILLAGES[(villageIndex + middleIndex) % 10] + villageSuffix,
    phoneNumber: String(9_822_100_000 + index),
    accountNumber: String(30_512_340_001 + index),
  };
}

export function generateFarmerCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    Object.values(buildImportedFarmer(index)).join(','),
  );
  return ['Member ID,Name,Village,Mobile number,Account number', ...rows].join('\r\n');
}

/** On the import screen, chooses a file with `content`, which is text or a Buffer. */
export async function chooseImportFile(app, content, name = 'farmers.csv') {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** On the import screen, imports `rowCount` new farmers. It ends on the result page, possibly before they sync. */
export async function importFarmers(app, rowCount) {
  await chooseImportFile(app, generateFarmerCsv(rowCount));
  await app
    .getButton(`Import ${rowCount.toLocaleString('en-IN')} farmer`)
    .click({ timeout: IMPORT_TIMEOUT_MS });
  await expect(app.getText('Import finished')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
}
