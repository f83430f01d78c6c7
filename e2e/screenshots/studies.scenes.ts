import { buildDatabase, buildStudy } from '@test/builders';
import { test } from './scene';

const LONG_NAME =
  'Getriebegehäusevormontage mit Dichtheitsprüfung und Kennzeichnung, Linie 4, Spätschicht, Variante B';

function buildStudies() {
  const cyclesMs = Array.from({ length: 12 }, (_, index) => [5_150, 14_200 + index * 7, 10_650]);
  return [
    buildStudy({ name: 'Press bearing', cyclesMs }),
    buildStudy({ name: 'Leak test', mode: 'video', unit: 'HM', cyclesMs, isSample: true }),
    buildStudy({
      name: 'Pallet change',
      mode: 'simple',
      unit: 'mmss',
      stepNames: ['Lap'],
      cyclesMs: [[72_480], [71_900]],
    }),
    buildStudy({ name: 'Packing', mode: 'steptimer', unit: 'TMU', cyclesMs }),
    buildStudy({ name: 'Label and scan' }),
    buildStudy({ name: LONG_NAME, cyclesMs }),
  ];
}

test('empty', async ({ app, capture }) => {
  await app.launch();
  await capture('empty');
});

test('list and search', async ({ app, t, capture }) => {
  await app.launch(buildDatabase({ studies: buildStudies() }));
  await capture('list');
  await app.pressControl(t('studies.search'));
  await app.enterText(t('studies.search'), 'pa');
  await capture('search');
  await app.enterText(t('studies.search'), 'welding');
  await capture('search-no-match');
});

test('menu', async ({ app, t, capture }) => {
  await app.launch(buildDatabase({ studies: buildStudies() }));
  const menuLabel = t('common.moreFor', { name: LONG_NAME });
  await app.pressControl(menuLabel);
  await capture('menu');
  await app.pressControl(t('common.rename'));
  await app.enterText(t('common.name'), '');
  await app.pressControl(t('common.save'));
  await capture('rename-error');
  await app.pressControl(t('common.close'));
  await capture('rename-discard');
  await app.pressControl(t('common.unsavedChanges.discard'));
  await app.pressControl(menuLabel);
  await app.pressControl(t('common.delete'));
  await capture('delete');
  await app.pressControl(t('studies.menu.deleteConfirm'));
  await capture('deleted');
});

test('storage failures', async ({ app, page, t, capture }) => {
  const damagedRecord = { key: 'study/damaged', text: '{' };
  await app.launch(buildDatabase({ studies: buildStudies() }), [damagedRecord]);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('No space left on device');
    };
  });
  await app.pressControl(t('common.moreFor', { name: LONG_NAME }));
  await app.pressControl(t('common.duplicate'));
  await capture('storage-failures');
});
