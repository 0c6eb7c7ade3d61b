import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmptyDraft } from '../../domain/posts/postDraft';
import { deleteUserDrafts, getDraftKey, readFirstDraft, writeDraft } from './draftStorage';

beforeEach(() => AsyncStorage.clear());

it('reads a draft stored by version 1', async () => {
  await AsyncStorage.setItem(
    'postDraft:lin:new',
    '{"version":1,"draft":{"postId":"post-1","title":"Limits","bodyHtml":"<p>Hi</p>",' +
      '"categoryId":null,"type":"note","sessionIds":[],' +
      '"images":[{"key":"1","localUri":"file:///1.jpg","upload":null}]}}',
  );

  const stored = await readFirstDraft([getDraftKey('lin', 'trees'), getDraftKey('lin', 'new')]);

  expect(stored).toMatchObject({ key: 'postDraft:lin:new', draft: { title: 'Limits' } });
});

it("deletes one user's drafts and keeps another's", async () => {
  await writeDraft(getDraftKey('lin', 'new'), createEmptyDraft('post-1'));
  await writeDraft(getDraftKey('lin', 'trees'), createEmptyDraft('post-2'));
  await writeDraft(getDraftKey('mei', 'new'), createEmptyDraft('post-3'));

  await deleteUserDrafts('lin');

  expect(await AsyncStorage.getAllKeys()).toEqual(['postDraft:mei:new']);
});
