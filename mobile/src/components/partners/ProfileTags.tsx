import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useExamName } from '../../hooks/exams/useExamName';
import { Row, Tag } from '../ui';

export function TagList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.tags}>
      {children}
    </Row>
  );
}

export function ExamTag({
  examId,
  isHighlighted,
}: {
  examId: string;
  isHighlighted?: boolean;
}): ReactElement | null {
  const name = useExamName(examId);
  return name ? <Tag label={name} tone={isHighlighted ? 'accent' : 'neutral'} /> : null;
}

const styles = StyleSheet.create({ tags: { gap: 6 } });
