import { FlashList } from '@shopify/flash-list';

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
const MAX_PART_COUNT_WITHOUT_TOGGLE = 4;

/** What the user has entered. The import screen holds it, so that it outlasts a failed save. */
export interface PreviewForm {
  nameText: string;
  mode: (typeof SAVE_MODES)[number];
  partIndices: number[];
}

export function createPreviewForm({ name, parts }: ImportPreview): PreviewForm {
  const partIndices = parts.flatMap((part, index) =>
    part.isInDefault && !part.duplicateTrackId ? index : [],
  );
  return { nameText: name, mode: 'default', partIndices };
}

interface ImportPreviewScreenProps {
  itemId: string;
  preview: ImportPreview;
  hasSaveFailed: boolean;
  form: PreviewForm;
  onFormChange: (form: PreviewForm) => void;
  onClose: () => void;
}

export function ImportPreviewScreen(props: ImportPreviewScreenProps) {
  const { itemId, preview, hasSaveFailed, form, onFormChange, onClose } = props;
  const { nameText, mode, partIndices } = form;
  const { t } = useTranslation();
  const { savePreview } = useStores().imports.getState();
  const name = normalizeTrackName(nameText);
  const isSeparate = mode === 'parts';

  function togglePart(partIndex: number) {
    const nextIndices = partIndices.includes(partIndex)
      ? partIndices.filter((index) => index !== partIndex)
      : [...partIndices, partIndex].sort((first, second) => first - second);
    onFormChange({ ...form, partIndices: nextIndices });
  }

  function toggleAllParts() {
    onFormChange({ ...form, partIndices: partIndices.length > 0 ? [] : [...preview.parts.keys()] });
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
            onChange={(value) => onFormChange({ ...form, mode: value })}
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
      {isSeparate && preview.parts.length > MAX_PART_COUNT_WITHOUT_TOGGLE && (
        <Button
          variant="secondary"
          isCompact
          label={t(
            partIndices.length > 0 ? 'import.preview.selectNone' : 'import.preview.selectAll',
          )}
          onPress={toggleAllParts}
        />
      )}
      {!isSeparate && (
        <TrackNameField
          value={nameText}
          onChange={(text) => onFormChange({ ...form, nameText: text })}
        />
      )}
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
