import { common } from '@concierge/i18n';
import { languages, toastLength } from '@concierge/rules';
import { toast } from '@concierge/ui';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

const root = join(__dirname, '..');
const sources = globSync('{features,forms,ui,shell/parts}/**/*.{ts,tsx}', {
  cwd: root,
  exclude: (path) => /node_modules|\.test\.|strings\.ts$/.test(path),
});

/** The code that gives each toast its text: in a call, or as the `done` of a form or a button. */
const toasts = sources.flatMap((file) =>
  [
    ...readFileSync(join(root, file), 'utf8').matchAll(
      /(?:toast\.(?:done|notice)\(\s*|\bdone: (?=t\()|\bdone=\{\s*)(.*)/g,
    ),
  ].map(([, code]) => ({ file, code })),
);

/** These pass on a `done` that is checked where it is given, or an alert's title, which the server's tests check. */
const passedOn = /^(done|(alert\.)?title)\)/;
const values = { unit: 'Bloco B Apto 1304', phone: '(11) 3000-0000', name: 'Maria Souza', count: 12 };

test("every toast fits an iPhone's one line, in both languages", () => {
  expect(toasts.length).toBeGreaterThan(15);
  const unfit = toasts
    .filter(({ code }) => !passedOn.test(code))
    .flatMap(({ file, code }) => {
      const keys = [...code.matchAll(/'([\w.]+)'/g)].map(([, key]) => key);
      const [folder, name] = file.split('/');
      const own =
        folder === 'features' ? jest.requireActual(join(root, folder, name, 'strings.ts')).strings : common;
      const texts = keys.flatMap((key) =>
        [own, common]
          .flatMap((strings) => languages.map((language) => strings[language](key, values)))
          .filter((text) => text !== key),
      );
      if (texts.length === 0) return `${file}: no wording found for ${code}`;
      return texts.filter((text) => text.length > toastLength).map((text) => `${file}: ${text}`);
    });
  expect(unfit).toEqual([]);
});

test.each([
  ['Now in Torre das Palmeiras Apto 1304', 'Now in Torre das Palmeiras', 'Apto 1304'],
  ['Remote battery low · Casa 7 · Praia Azul', 'Remote battery low', 'Casa 7 · Praia Azul'],
])('no part of "%s" is lost', (text, title, message) => {
  const shown = jest.spyOn(jest.requireMock('burnt'), 'toast');
  toast.notice(text);
  expect(shown.mock.lastCall[0]).toMatchObject(
    Platform.select({ ios: { title, message }, android: { title: text } }),
  );
});
