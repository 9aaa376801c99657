/** Registers Sunita Jadhav, and waits for her detail screen. */
export async function registerFarmer(app, memberCode) {
  const { t } = app;
  await app.openPath('/farmers/form');
  await app.fillFields({
    [t('fields.name')]: `Sunita ${app.getName('Jadhav')}`,
    [t('fields.village')]: app.getName('Ranjangaon'),
    [t('fields.member_code')]: memberCode,
  });
  await app.pressButton(t('farmers.save'));
  await app.getButton(t('farmers.edit')).waitFor();
}
