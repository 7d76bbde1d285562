import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@features/app/appContext';
import { useLayoutSize } from '@ui/useLayoutSize';

import { FollowView } from './FollowView';

/** On a shorter screen the chart starts collapsed, to leave room for the map. */
const MIN_HEIGHT_FOR_CHART = 620;

export function MapScreen() {
  const { follow } = useStores();
  const [size, handleLayout] = useLayoutSize();

  useFocusEffect(
    useCallback(() => {
      follow.getState().setMapVisible(true);
      return () => follow.getState().setMapVisible(false);
    }, [follow]),
  );

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && <FollowView isTall={size.height >= MIN_HEIGHT_FOR_CHART} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
