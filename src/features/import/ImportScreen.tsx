import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import { openTab } from '@features/navigation/routes';
import { useGoBack } from '@features/navigation/useGoBack';
import { Button, ButtonRow } from '@ui/components/Button';
import { Section } from '@ui/components/Card';
import { ScreenScrollView, StackScreen } from '@ui/components/Screen';
import { useAndroidBack } from '@ui/useAndroidBack';

import { createPreviewForm, ImportPreviewScreen, type PreviewForm } from './ImportPreviewScreen';
import { isUnfinished } from './ImportProgress';
import { ImportResultRow } from './ImportResultRow';
import { SingleImportStatus } from './SingleImportStatus';

/** Shows the running imports: one file in full, or several as a list with a result for each. */
export function ImportScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { imports } = useStores();
  const navigation = useNavigation();
  const items = useStore(imports, (state) => state.items);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [formsByItemId, setFormsByItemId] = useState<Record<string, PreviewForm>>({});
  const isSingle = items.length === 1;
  const shownItem = isSingle ? items[0] : items.find(({ id }) => id === selectedItemId);

  // Leaving the screen in any way cancels what is unfinished.
  useEffect(
    () => navigation.addListener('beforeRemove', imports.getState().dismissAllItems),
    [imports, navigation],
  );

  const showList = () => setSelectedItemId(null);
  useAndroidBack(!isSingle && shownItem?.stage.status === 'preview', showList);

  if (shownItem?.stage.status === 'preview') {
    return (
      <ImportPreviewScreen
        key={shownItem.id}
        itemId={shownItem.id}
        preview={shownItem.stage.preview}
        hasSaveFailed={shownItem.stage.hasSaveFailed}
        form={formsByItemId[shownItem.id] ?? createPreviewForm(shownItem.stage.preview)}
        onFormChange={(form) => setFormsByItemId({ ...formsByItemId, [shownItem.id]: form })}
        onClose={isSingle ? goBack : showList}
      />
    );
  }

  function renderFooter() {
    if (items.some(({ stage }) => isUnfinished(stage))) {
      return <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />;
    }
    if (items.length < 2) return null;
    const doneButton = { label: t('common.done'), onPress: () => openTab('/') };
    const unsavedItems = items.filter(({ stage }) => stage.status === 'preview');
    const [unsavedItem] = unsavedItems;
    if (!unsavedItem) return <Button {...doneButton} />;
    const reviewButton = {
      label: t('import.reviewNext'),
      onPress: () => setSelectedItemId(unsavedItem.id),
    };
    const skipLabel = t('import.skipFiles', { count: unsavedItems.length });
    return (
      <ButtonRow
        buttons={[{ ...doneButton, label: skipLabel, variant: 'secondary' }, reviewButton]}
      />
    );
  }

  return (
    <StackScreen
      isModal
      title={t('import.title', { count: Math.max(1, items.length) })}
      onBack={goBack}
      footer={renderFooter()}
    >
      <ScreenScrollView>
        {isSingle && shownItem && <SingleImportStatus item={shownItem} />}
        {items.length > 1 && (
          <Section>
            {items.map((item) => (
              <ImportResultRow
                key={item.id}
                item={item}
                onReview={() => setSelectedItemId(item.id)}
              />
            ))}
          </Section>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
