import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@features/app/appContext';
import { useLayoutSize } from '@ui/useLayoutSize';

import { FollowView } from './FollowView';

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
      {size && <FollowView screenHeight={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
