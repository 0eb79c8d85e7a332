import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { ScenePanel } from './scene/ScenePanel';
import { ActionButton } from './ui/ActionButton';
import { AppText } from './ui/AppText';
import { Backdrop } from './ui/Backdrop';
import { ContentColumn } from './ui/ContentColumn';

interface Props {
  errorType: 'notFound' | 'unexpectedError';
  onAction: () => void;
}

export function ErrorPage({ errorType, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Backdrop>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView contentContainerStyle={styles.content}>
          <ContentColumn>
            <ScenePanel soundIds={errorType === 'unexpectedError' ? ['rain'] : []}>
              <AppText variant="heading" role="heading" isCentered>
                {t(`${errorType}.title`)}
              </AppText>
              <AppText variant="body" isCentered style={styles.message}>
                {t(`${errorType}.message`)}
              </AppText>
              <ActionButton label={t(`${errorType}.action`)} onPress={onAction} />
            </ScenePanel>
          </ContentColumn>
        </ScrollView>
      </SafeAreaView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  message: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
