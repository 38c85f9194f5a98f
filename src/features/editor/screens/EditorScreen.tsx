import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { colors } from '../../../shared/constants/theme';
import type { RootStackParamList } from '../../../shared/types/navigation';
import { EditorHeader } from '../components/EditorHeader';
import { EditorWorkspace } from '../components/EditorWorkspace';
import { OPEN_LIBRARY_ACTION } from '../hooks/useEditorExit';
import { EditorContext } from '../hooks/useEditorStore';
import { useLoadedEditor } from '../hooks/useLoadedEditor';

type EditorScreenProps = NativeStackScreenProps<RootStackParamList, 'Editor'>;

/** Its text fields are all in sheets, so the screen itself does not avoid the keyboard. */
export function EditorScreen({
  navigation,
  route,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isLoading, editor } = useLoadedEditor(route.params);

  if (editor === null) {
    return (
      <View style={styles.screen}>
        <ScreenHeader title={t('editor.title')} onBack={navigation.goBack} />
        {isLoading ? (
          <EmptyState icon="pencil" title={t('editor.loading')} isLoading />
        ) : (
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title={t('editor.unavailableTitle')}
            message={t('editor.unavailableMessage')}
          >
            <Button
              label={t('editor.openLibrary')}
              variant="primary"
              onPress={() => navigation.dispatch(OPEN_LIBRARY_ACTION)}
            />
          </EmptyState>
        )}
      </View>
    );
  }
  return (
    <View style={styles.screen}>
      <EditorContext value={editor}>
        <EditorHeader onBack={navigation.goBack} />
        <EditorWorkspace />
      </EditorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
});
