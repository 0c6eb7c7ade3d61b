interface ThreadMessage {
  id: string;
  sequence: number;
  parentId: string | null;
}

/**
 * Orders messages oldest first, with each answer below its question. An answer whose question is
 * not loaded, or is hidden by a block, keeps its own position.
 */
export function orderByThread<Message extends ThreadMessage>(messages: Message[]): Message[] {
  const sequencesById = new Map(messages.map((message) => [message.id, message.sequence]));
  const getThreadSequence = (message: Message): number =>
    sequencesById.get(message.parentId ?? message.id) ?? message.sequence;
  return [...messages].sort(
    (left, right) =>
      getThreadSequence(left) - getThreadSequence(right) || left.sequence - right.sequence,
  );
}
