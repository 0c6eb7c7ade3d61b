import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../styles/tokens';
import { IconButton, type IconButtonProps } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

export function BackButton(props: Partial<IconButtonProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.actions.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}

/** The centred title and Back button of a pushed screen. */
export function StackHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Row style={styles.side}>
        <BackButton />
      </Row>
      <Text
        role="heading"
        variant="section"
        align="center"
        numberOfLines={1}
        style={styles.centeredTitle}
      >
        {title}
      </Text>
      <Row gap="sm" justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  side: { minWidth: sizes.touchTarget },
  centeredTitle: { flex: 1 },
});
