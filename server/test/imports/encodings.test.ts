import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { createAdmin, listColleagues, listErrorCodes, postImport } from '../support/imports';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const SPANISH_NAMES = ['Ángel Ibáñez', 'Íñigo Núñez', 'José Muñoz', 'Lucía Peña', 'María Muñoz'];

test.each(['windows-1252', 'macintosh', 'utf-8', 'utf-16'])(
  'Spanish names saved as %s keep their letters',
  async (encoding) => {
    const admin = await createAdmin(server);
    const lines = SPANISH_NAMES.map((name, index) => `${name};person${index}@example.test`);

    await postImport(
      admin,
      'people',
      iconv.encode(['Nombre;Correo', ...lines].join('\r\n'), encoding),
    );

    expect((await listColleagues(admin)).map((member) => member.displayName)).toEqual(
      SPANISH_NAMES,
    );
  },
);

test('a name with a letter that was lost in decoding is refused with its line', async () => {
  const { body } = await postImport(await createAdmin(server), 'people/preview', [
    'name,email',
    'Jos\ufffd Ruiz,jose@example.test',
  ]);

  expect(listErrorCodes(body)).toEqual([[2, expect.any(String)]]);
});
