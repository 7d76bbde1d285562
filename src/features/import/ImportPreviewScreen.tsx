import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { normalizeTrackName } from '@core/track/trackName';
import { useStores } from '@features/app/appContext';
import { TrackNameField } from '@features/common/TrackNameField';
import type { ImportPreview } from '@state/import/importItem';
import { Button } from '@ui/components/Button';
import { Notice } from '@ui/components/Notice';
import { StackScreen } from '@ui/components/Screen';
import { SegmentedControl } from '@ui/components/SegmentedControl';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

import { PreviewPartRow } from './PreviewPartRow';
import { PreviewSummary } from './PreviewSummary';

const SAVE_MODES = ['default', 'parts'] as const;

interface ImportPreviewScreenProps {
  itemId: string;
  preview: ImportPreview;
  hasSaveFailed: boolean;
  onClose: () => void;
}

export function ImportPreviewScreen(props: ImportPreviewScreenProps) {
  const { itemId, preview, hasSaveFailed, onClose } = props;
  const { t } = useTranslation();
  const { savePreview } = useStores().imports.getState();
  const [nameText, setNameText] = useState(preview.name);
  const [mode, setMode] = useState<(typeof SAVE_MODES)[number]>('default');
  const [partIndices, setPartIndices] = useState(() =>
    preview.parts.flatMap((part, index) =>
      part.isInDefault && !part.duplicateTrackId ? index : [],
    ),
  );
  const name = normalizeTrackName(nameText);
  const isSeparate = mode === 'parts';

  function togglePart(partIndex: number) {
    setPartIndices(
      partIndices.includes(partIndex)
        ? partIndices.filter((index) => index !== partIndex)
        : [...partIndices, partIndex].sort((first, second) => first - second),
    );
  }

  const header = (
    <View style={styles.header}>
      {preview.parts.length > 0 && (
        <>
          <Text color="textSecondary">
            {t('import.preview.partCount', { total: preview.parts.length })}
          </Text>
          <SegmentedControl
            label={t('import.preview.modeLabel')}
            choices={SAVE_MODES.map((value) => ({
              value,
              label: t(`import.preview.mode.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
        </>
      )}
      {preview.isTruncated && (
        <Notice
          icon="content-cut"
          title={t('import.truncated.title')}
          message={t('import.truncated.message')}
        />
      )}
      {!isSeparate && <TrackNameField value={nameText} onChange={setNameText} />}
      {!isSeparate && <PreviewSummary preview={preview} />}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      {hasSaveFailed && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          title={t('import.errorTitle.saveFailed')}
          message={t('import.error.saveFailed')}
        />
      )}
      <Button
        icon="check"
        label={
          isSeparate
            ? t('import.preview.saveParts', { count: partIndices.length })
            : t('common.save')
        }
        isDisabled={isSeparate ? partIndices.length === 0 : name === ''}
        onPress={() =>
          savePreview(
            itemId,
            isSeparate ? { kind: 'parts', partIndices } : { kind: 'default', name },
          )
        }
      />
    </View>
  );

  return (
    <StackScreen isModal title={t('import.title', { count: 1 })} onBack={onClose} footer={footer}>
      <FlashList
        data={preview.parts}
        extraData={[isSeparate, partIndices]}
        renderItem={({ item, index }) => (
          <PreviewPartRow
            part={item}
            isChecked={isSeparate ? partIndices.includes(index) : item.isInDefault}
            onToggle={isSeparate ? () => togglePart(index) : undefined}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.md },
});
