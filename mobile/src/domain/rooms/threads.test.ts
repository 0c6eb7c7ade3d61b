import { orderByThread } from './threads';

const question = { id: 'question', sequence: 1, parentId: null };
const chat = { id: 'chat', sequence: 2, parentId: null };
const firstAnswer = { id: 'first', sequence: 3, parentId: 'question' };
const secondAnswer = { id: 'second', sequence: 4, parentId: 'question' };

it('puts answers below their question, oldest first', () => {
  expect(orderByThread([secondAnswer, firstAnswer, chat, question])).toEqual([
    question,
    firstAnswer,
    secondAnswer,
    chat,
  ]);
});

it('keeps the position of an answer whose question is not loaded', () => {
  expect(orderByThread([firstAnswer, chat])).toEqual([chat, firstAnswer]);
});
