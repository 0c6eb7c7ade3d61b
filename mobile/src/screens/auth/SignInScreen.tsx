import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeEntryForm } from '../../components/auth/CodeEntryForm';
import { CodeRequestForm } from '../../components/auth/CodeRequestForm';
import { PasswordSignInForm } from '../../components/auth/PasswordSignInForm';
import { Landscape } from '../../components/illustrations/Landscape';
import { Banner, Column, SegmentedControl, Text } from '../../components/ui';
import { useAuthStore } from '../../store/authStore';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';

const METHODS = ['code', 'password'] as const;

/** The height of the title and the taller form, which the picture leaves free. */
const FORM_HEIGHT = 480;
/** Keeps the button under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 160;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const wasTokenRefused = useAuthStore((state) => state.wasTokenRefused);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('code');
  const [typedEmail, setTypedEmail] = useState('');
  const [codeEmail, setCodeEmail] = useState<string | null>(null);
  const emailProps = { initialEmail: typedEmail, onEmailChange: setTypedEmail };
  const pictureHeight = Math.max(120, Math.min(300, height - FORM_HEIGHT));

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View style={[styles.picture, { height: pictureHeight }]}>
        <Landscape palette="dawn" />
      </View>
      <Column gap="md" style={styles.content}>
        <Column gap="xs" style={styles.titles}>
          <Text role="heading" variant="metricLarge" style={styles.name}>
            {t('auth.appName')}
          </Text>
          <Text color="textSecondary">{t('auth.tagline')}</Text>
        </Column>
        {wasTokenRefused && <Banner message={t('auth.tokenRefused')} />}
        {codeEmail ? (
          <CodeEntryForm email={codeEmail} onChangeEmail={() => setCodeEmail(null)} />
        ) : (
          <>
            <SegmentedControl
              options={METHODS.map((value) => ({ value, label: t(`auth.methods.${value}`) }))}
              value={method}
              onChange={setMethod}
            />
            {method === 'code' ? (
              <CodeRequestForm {...emailProps} onCodeSent={setCodeEmail} />
            ) : (
              <PasswordSignInForm {...emailProps} onForgotPassword={() => setMethod('code')} />
            )}
          </>
        )}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(() => ({
  picture: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xl },
  titles: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  name: { fontSize: 36, lineHeight: 44 },
}));
