import { createFieldSchemas } from '@/locales/fieldSchemas';
import { TRANSLATORS } from '@/locales/translate';
import { createNewStudySchema } from './newStudyForm';

test('a video study may start without steps', () => {
  const schema = createNewStudySchema(createFieldSchemas('en'), TRANSLATORS.en);
  const steps = { editorMode: 'list', rows: [{ id: 'row', name: '' }], text: '' };
  expect(schema.parse({ name: 'Leak test', mode: 'video', steps })).toEqual({
    name: 'Leak test',
    mode: 'video',
    stepNames: [],
  });
});
