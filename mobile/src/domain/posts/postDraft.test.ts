import fc from 'fast-check';

import { createEmptyDraft, listInvalidFields, resetUploads, type PostDraft } from './postDraft';
import { countTextLength } from './richText';

const validDraft: PostDraft = {
  ...createEmptyDraft('post-1'),
  title: 'Limits',
  categoryId: 'maths',
};
const upload = { id: 'upload-1', thumbnailUrl: '/thumbnail.jpg' };

it.each<[string, Partial<PostDraft>, string[]]>([
  ['a title and a category', {}, []],
  ['a blank title', { title: ' ' }, ['title']],
  ['80 astral characters in the title', { title: '𠮷'.repeat(80) }, []],
  ['81 characters in the title', { title: 'a'.repeat(81) }, ['title']],
  ['no category', { categoryId: null }, ['category']],
  ['50,000 characters of text', { bodyHtml: `<p>${'a'.repeat(50_000)}</p>` }, []],
  ['50,001 characters of text', { bodyHtml: `<p>${'a'.repeat(50_001)}</p>` }, ['body']],
  ['a focus-tree type but no session', { type: 'focustree' }, ['trees']],
  ['a pending upload', { images: [{ key: '1', localUri: 'file:///1', upload: null }] }, ['images']],
])('validates a draft with %s', (_, fields, expectedFields) => {
  expect(listInvalidFields({ ...validDraft, ...fields }, false)).toEqual(expectedFields);
});

it('needs no session when the edited post has trees', () => {
  expect(listInvalidFields({ ...validDraft, type: 'focustree' }, true)).toEqual([]);
});

it('uploads again only the images that are on this phone', () => {
  const images = resetUploads([
    { key: '1', localUri: 'file:///1', upload },
    { key: '2', localUri: null, upload },
  ]);

  expect(images.map((image) => image.upload)).toEqual([null, upload]);
});

it('counts escaped text by its code points', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', '学', '𠮷', '&', '<', '>', ';')), (characters) => {
      const escapedText = characters
        .join('')
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;');
      expect(countTextLength(`<p><em>${escapedText}</em></p>`)).toBe(characters.length);
    }),
    { seed: 1 },
  );
});
