import { en } from './en';
import { zh } from './zh';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** Chinese has one plural form, so keys are compared without their plural suffix. */
function listKeys(resources) {
  const keys = listEntries(resources).map(([key]) => key.replace(/_(zero|one|other)$/, ''));
  return [...new Set(keys)].sort();
}

it('has the same keys in English and Chinese', () => {
  expect(listKeys(zh)).toEqual(listKeys(en));
});

it('has no empty text', () => {
  const emptyEntries = [...listEntries(en), ...listEntries(zh)].filter(([, text]) => text === '');

  expect(emptyEntries).toEqual([]);
});
