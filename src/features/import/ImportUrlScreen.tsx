import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { trackUrlSchema } from '@core/parsing/trackUrl';
import { useIsOnline, useStores } from '@features/app/appContext';
import { useGoBack } from '@features/navigation/useGoBack';
import type { ImportFailure } from '@state/import/importItem';
import { Button } from '@ui/components/Button';
import { Notice } from '@ui/components/Notice';
import { ScreenScrollView, StackScreen } from '@ui/components/Screen';
import { TextField } from '@ui/components/TextField';

import { ImportProgress, isUnfinished } from './ImportProgress';
import { useImportErrorText } from './useImportErrorText';

export function ImportUrlScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { imports } = useStores();
  const { importFromUrl, dismissAllItems } = imports.getState();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const stage = useStore(
    imports,
    (state) => state.items.find((item) => item.sourceType === 'url')?.stage,
  );
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const isBusy = stage !== undefined && isUnfinished(stage);

  useEffect(
    () => navigation.addListener('beforeRemove', dismissAllItems),
    [dismissAllItems, navigation],
  );

  function submitUrl() {
    const result = trackUrlSchema.safeParse(text);
    setIsInvalid(!result.success);
    if (!result.success) return;
    Keyboard.dismiss();
    dismissAllItems();
    void importFromUrl(result.data);
  }

  function changeText(nextText: string) {
    setText(nextText);
    setIsInvalid(false);
    dismissAllItems();
  }

  const footer = (
    <Button
      icon="tray-arrow-down"
      label={t('import.url.submit')}
      isDisabled={isBusy || text.trim() === ''}
      onPress={submitUrl}
    />
  );
  return (
    <StackScreen isModal title={t('import.url.title')} onBack={goBack} footer={footer}>
      <ScreenScrollView>
        <TextField
          label={t('import.url.label')}
          placeholder="https://"
          hint={t('import.url.hint')}
          error={isInvalid ? t('import.url.invalid') : undefined}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitUrl}
          readOnly={isBusy}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="go"
        />
        {isBusy && <ImportProgress stage={stage} />}
        {isBusy && (
          <Button
            variant="secondary"
            isCompact
            label={t('common.cancel')}
            onPress={dismissAllItems}
          />
        )}
        {stage?.status === 'failed' && <UrlFailure failure={stage} />}
        {!stage && !isOnline && (
          <Notice
            icon="cloud-off-outline"
            title={t('import.errorTitle.offline')}
            message={t('import.error.offline')}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

function UrlFailure({ failure }: { failure: ImportFailure }) {
  return <Notice icon="alert-circle-outline" tone="error" {...useImportErrorText(failure)} />;
}
